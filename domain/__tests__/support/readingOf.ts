const mark = (row, fields?) => ({
  place: { sheet: 0, x: 0.6, y: 0.25 + row * 0.06, width: 0.2, height: 0.05 },
  confidence: fields?.doubtful ? 0.5 : 0.99,
  doubtful: false,
  others: [],
  ...fields,
});

/** A finished reading of `[itemName, quantity, amount, marks?]` rows. */
export function readingOf(url, rows, fields = {}) {
  const lines = rows.map(([itemName, quantity, amount, marks = {}], row) => ({
    ...{ itemName, quantity, amount, unit: null, unitPrice: null, itemFromPrice: false },
    marks: Object.fromEntries(['itemName', 'quantity', 'amount'].map((column) => [column, mark(row, marks[column])])),
  }));
  return {
    ...{ status: 'done', wholesalerId: null, wholesalerName: null, purchaseDate: null, vatIncluded: null, lines },
    marks: { wholesalerId: mark(-3), purchaseDate: mark(-2) },
    sheets: [{ url, turn: 0 }],
    ...fields,
  };
}
