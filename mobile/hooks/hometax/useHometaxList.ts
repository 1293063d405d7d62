import type { ListResult } from '@flower/domain/hometaxList';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { upload } from '@/utils/api/client';
import type { LocalFile } from '@/utils/device/fileTypes';
import { pickFiles } from '@/utils/device/pickFile';

export interface HometaxList {
  files: LocalFile[];
  /** Stays after a failure to apply it, so that she can try again. */
  result: ListResult | undefined;
  error: Error | null;
  comparing: boolean;
  applying: boolean;
  choose: () => Promise<void>;
  apply: () => void;
}

const send = (files: LocalFile[], apply: boolean): Promise<ListResult> =>
  upload('/hometax-lists', files, { params: { apply } });

/** Compares the files that she picks, and sends the same ones again when she applies them. */
export function useHometaxList(): HometaxList {
  const comparison = useApiMutation((files: LocalFile[]) => send(files, false));
  const application = useApiMutation((files: LocalFile[]) => send(files, true), RECEIPT_TOPICS);
  const files = comparison.variables ?? [];
  return {
    files,
    result: application.data ?? comparison.data,
    error: application.error ?? comparison.error,
    comparing: comparison.isPending,
    applying: application.isPending,
    async choose() {
      const picked = await pickFiles();
      if (picked.length === 0) return;
      application.reset();
      comparison.mutate(picked);
    },
    apply: () => application.mutate(files),
  };
}
