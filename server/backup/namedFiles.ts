/** In a row as JSON. The quotes of anything that a user typed are escaped there, so her text cannot pass for a field. */
const KEY_FIELD = /[kK]ey": ?"((?:\w[\w-]*\/)+[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?:\.\w+)*)"/g;

/**
 * The files that rows name: each `<folder>/<uuid>.<extension>` in a column or JSON field whose name ends in "key".
 * Reading the rows themselves covers every table, in every release's schema, with no list to keep.
 */
export function namedFiles(rowsAsJson: string): string[] {
  // A slice of a string would keep all of its rows in memory.
  return [...rowsAsJson.matchAll(KEY_FIELD)].map(([, key]) => Buffer.from(key!).toString());
}
