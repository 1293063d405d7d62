import { invoiceFileName } from '@flower/domain/documents';
import type { Invoice } from '@flower/domain/invoices';
import { useState } from 'react';
import { showToast } from '@/store/toast';
import { download } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';
import { saveFile } from '@/store/files';
import type { FileContent } from '@/utils/device/fileTypes';
import { shareFile } from '@/utils/device/saveFile';
import { zipEntries } from '@/utils/invoices/zipEntries';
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
}

/** If one PDF cannot be fetched nothing is saved, so a zip never lacks an invoice. */
export function useZipDownload(): ZipDownload {
  const [progress, setProgress] = useState<number>();
  const directory = useWholesalerDirectory().data;

  async function saveZip(name: string, invoices: Invoice[]): Promise<void> {
    const pdfs = zipEntries(invoices, (wholesalerId) => directory?.find(({ id }) => id === wholesalerId)?.marketName);
    const files: FileContent[] = [];
    for (let done = 0; done < pdfs.length; done += DOWNLOADS_AT_ONCE) {
      setProgress(done / pdfs.length);
      const next = pdfs.slice(done, done + DOWNLOADS_AT_ONCE);
      files.push(...(await Promise.all(next.map((pdf) => download(pdf.url, pdf.name)))));
    }
    setProgress(1);
    await saveFile(await zipFiles(name, files));
  }

  return {
    progress,
    start: (name, invoices) =>
      void saveZip(name, invoices)
        .catch(showFailure)
        .finally(() => setProgress(undefined)),
  };
}
