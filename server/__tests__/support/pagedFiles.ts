import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A PDF with one page filled in each of these colours. */
export function pdfOf(colours, options = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  for (const colour of colours)
    pdf
      .addPage({ size: [72, 144] })
      .rect(0, 0, 72, 144)
      .fill(colour);
  pdf.end();
  return buffer(pdf);
}

/** An uncompressed TIFF with one square page in each of these greys. */
export function tiffOf(greys, { side = 16, declaredSide = side } = {}) {
  const [HEADER_BYTES, DIRECTORY_BYTES] = [8, 2 + 8 * 12 + 4];
  const pageBytes = DIRECTORY_BYTES + side * side;
  const pages = greys.map((grey, index) => {
    const start = HEADER_BYTES + index * pageBytes;
    const page = Buffer.alloc(pageBytes, grey).fill(0, 0, DIRECTORY_BYTES);
    const tags = {
      256: declaredSide,
      257: declaredSide,
      258: 8,
      259: 1,
      262: 1,
      273: start + DIRECTORY_BYTES,
      278: declaredSide,
      279: side * side,
    };
    let at = page.writeUInt16LE(8);
    for (const [tag, value] of Object.entries(tags)) {
      at = page.writeUInt16LE(4, page.writeUInt16LE(Number(tag), at));
      at = page.writeUInt32LE(value, page.writeUInt32LE(1, at));
    }
    page.writeUInt32LE(index < greys.length - 1 ? start + pageBytes : 0, at);
    return page;
  });
  return Buffer.concat([Buffer.from('II*\0\x08\0\0\0'), ...pages]);
}
