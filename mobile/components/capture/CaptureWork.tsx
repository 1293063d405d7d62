import { useUploads } from '@/hooks/capture/useCaptureQueue';
import { useUnattendedUploads } from '@/hooks/capture/useUnattendedUploads';
import { useReceipts } from '@/hooks/receipts/useReceipts';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';

/** Uploads an owner's queue, and keeps on the device what she needs at a market with no signal. */
export function CaptureWork(): null {
  useUploads();
  useUnattendedUploads();
  useWholesalerDirectory();
  useReceipts();
  return null;
}
