import { invoiceFileName } from '@flower/domain/documents';
import type { Invoice } from '@flower/domain/invoices';
import { useState } from 'react';
import { showToast } from '@/store/toast';
import { download } from '@/utils/api/client';
import { errorMessage, hasCode } from '@/utils/api/errors';
import { saveFile } from '@/store/files';
import type { FileContent } from '@/utils/device/fileTypes';
import { shareFile } from '@/utils/device/saveFile';
import { zipEntries, type ZipEntry } from '@/utils/invoices/zipEntries';
import { zipFiles } from '@/utils/invoices/zipFiles';
import { useIsOperator } from '@/hooks/account/useMe';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { useApiMutation } from '@/hooks/api/useApiMutation';

/** An invoice, or one of its earlier revisions. */
type InvoicePdf = Pick<Invoice, 'pdfUrl' | 'yearMonth' | 'wholesalerName' | 'shopName' | 'taxType' | 'revision'>;

const WAYS = { save: saveFile, share: shareFile };
const DOWNLOADS_AT_ONCE = 4;

export const showFailure = (error: unknown): void => showToast(errorMessage(error), 'bad');

interface PdfDownload {
  /** Shows its own failure. */
  start: (pdf: InvoicePdf) => void;
  /** Leaves a failure to the caller. */
  run: (pdf: InvoicePdf) => Promise<unknown>;
  busy: boolean;
}

export function usePdfDownload(way: keyof typeof WAYS): PdfDownload {
  const isOperator = useIsOperator();
  const saving = useApiMutation(async (pdf: InvoicePdf) =>
    WAYS[way](await download(pdf.pdfUrl, invoiceFileName(pdf, isOperator ? pdf.shopName : undefined))),
  );
  return {
    start: (pdf) => void saving.mutateAsync(pdf).catch(showFailure),
    run: saving.mutateAsync,
    busy: saving.isPending,
  };
}

interface ZipDownload {
  start: (name: string, invoices: Invoice[]) => void;
  /** From 0 to 1 while it runs. */
  progress: number | undefined;
  /** The files that the last zip lacks. */
  lost: string[];
}

/** Passes over a file that the server has lost, which no retry would bring. */
function downloadUnlessLost({ url, name }: ZipEntry): Promise<FileContent[]> {
  return download(url, name).then(
    (file) => [file],
    (error: unknown) => (hasCode(error, 'file_lost') ? [] : Promise.reject(error)),
  );
}

/** If a PDF cannot be fetched for any other reason, nothing is saved. */
export function useZipDownload(): ZipDownload {
  const [progress, setProgress] = useState<number>();
  const [lost, setLost] = useState<string[]>([]);
  const directory = useWholesalerDirectory().data;

  async function saveZip(name: string, invoices: Invoice[]): Promise<void> {
    const pdfs = zipEntries(invoices, (wholesalerId) => directory?.find(({ id }) => id === wholesalerId)?.marketName);
    const files: FileContent[] = [];
    setLost([]);
    for (let done = 0; done < pdfs.length; done += DOWNLOADS_AT_ONCE) {
      setProgress(done / pdfs.length);
      const next = pdfs.slice(done, done + DOWNLOADS_AT_ONCE);
      files.push(...(await Promise.all(next.map(downloadUnlessLost))).flat());
    }
    setProgress(1);
    setLost(pdfs.map((pdf) => pdf.name).filter((wanted) => !files.some((file) => file.name === wanted)));
    await saveFile(await zipFiles(name, files));
  }

  return {
    progress,
    lost,
    start: (name, invoices) =>
      void saveZip(name, invoices)
        .catch(showFailure)
        .finally(() => setProgress(undefined)),
  };
}
