import type { ReceiptDetail } from '../receipts';
import { matchKey } from '../text';
import { READ_FIELDS, type FieldScore, type ReadField, type Reading } from './reading';

type Values = Partial<Record<ReadField, string | number | null>>;

const isSame = (a: Values[ReadField], b: Values[ReadField]): boolean =>
  a != null && b != null && matchKey(String(a)) === matchKey(String(b));

/** Pairs lines by name and amount, then by amount, then in order, so that a line added or dropped spoils no other. */
function pairLines(read: Values[], saved: Values[]): [Values, Values][] {
  const pairs = new Map<Values, Values>();
  const free = new Set(saved);
  for (const fields of [['itemName', 'amount'], ['amount'], []] as ReadField[][]) {
    for (const line of read.filter((one) => !pairs.has(one))) {
      const partner = [...free].find((other) => fields.every((field) => isSame(line[field], other[field])));
      if (partner && free.delete(partner)) pairs.set(line, partner);
    }
  }
  return [...pairs];
}

/** How much of a reading the operator kept, field by field. */
export function scoreReading(
  reading: Reading,
  receipt: Pick<ReceiptDetail, 'wholesalerId' | 'purchaseDate' | 'lines'>,
): FieldScore[] {
  const saved = receipt.lines.map((line) => ({
    ...line,
    unitPrice: line.printedUnitPrice ?? line.unitPrice,
    amount: line.printedAmount ?? line.amount,
  }));
  const pairs: [Values, Values][] = [[reading, receipt], ...pairLines(reading.lines, saved)];
  return READ_FIELDS.map((field) => {
    const count = (all: Values[]): number => all.filter((values) => values[field] != null).length;
    const kept = pairs.filter(([read, entered]) => isSame(read[field], entered[field])).length;
    return { field, entered: count([receipt, ...saved]), read: count([reading, ...reading.lines]), kept };
  });
}
