import { useUploads } from '@/hooks/useCaptureQueue';
import { useReceipts } from '@/hooks/useReceipts';
import { useStallDirectory } from '@/hooks/useStallDirectory';

/** Uploads an owner's queue, and keeps on the device what she needs at a market with no signal. */
export function CaptureWork(): null {
  useUploads();
  useStallDirectory();
  useReceipts();
  return null;
}
