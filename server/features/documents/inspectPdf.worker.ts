import { PDFiumLibrary } from '@hyzyla/pdfium';

export interface PdfFacts {
  /** It opens only with a password. One that merely forbids printing or copying does not count. */
  isLocked: boolean;
  /** The text of each page, where it can be read. */
  pages: string[];
}

const library = PDFiumLibrary.init();

export default async function inspectPdf(bytes: Uint8Array): Promise<PdfFacts> {
  const pdfium = await library;
  let document;
  try {
    document = await pdfium.loadDocument(bytes);
    return { isLocked: false, pages: Array.from(document.pages(), (page) => page.getText()) };
  } catch (error) {
    return { isLocked: /password/i.test(String(error)), pages: [] };
  } finally {
    document?.destroy();
  }
}
