import { utils, write } from '@e965/xlsx';

/** One sheet as a file of a SheetJS `bookType`, with merged ranges such as `A2:A3`. */
export function workbook(rows, bookType, merges = []) {
  const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map((range) => utils.decode_range(range)) };
  return write(utils.book_new(sheet), { type: 'buffer', bookType });
}
