import readXlsxFile from 'read-excel-file/node';

export const query = (params) => new URLSearchParams(params).toString();

/** Every page of the receipt list. */
export async function allReceipts(owner, filter) {
  const all = [];
  let cursor;
  do {
    const page = await owner.get(`/receipts?${query({ ...filter, limit: 20, ...(cursor && { cursor }) })}`);
    all.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}

/** A workbook's sheets by name, each as objects keyed by its headings. */
export async function readSheets(bytes) {
  const records = ([headings, ...rows]) =>
    rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
  return Object.fromEntries((await readXlsxFile(bytes)).map(({ sheet, data }) => [sheet, records(data)]));
}
