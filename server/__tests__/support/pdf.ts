import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

/** Each page's text as a reader would select it. */
export async function pdfPages(bytes) {
  return (await extractText(new Uint8Array(bytes))).text;
}

export async function pdfText(bytes) {
  return (await pdfPages(bytes)).join('\n');
}

/** A PDF such as a wholesaler might have issued. */
export function newPdf(words = 'issued by the wholesaler', options = {}) {
  const pdf = new PDFDocument(options).text(words);
  pdf.end();
  return buffer(pdf);
}
