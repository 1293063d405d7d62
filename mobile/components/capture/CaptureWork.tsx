import { useUploads } from '@/hooks/capture/useCaptureQueue';
import { useReceipts } from '@/hooks/receipts/useReceipts';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';

/** Uploads an owner's queue, and keeps on the device what she needs at a market with no signal. */
export function CaptureWork(): null {
  useUploads();
  useWholesalerDirectory();
  useReceipts();
  return null;
}
