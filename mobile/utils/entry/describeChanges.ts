import type { ReceiptChangeRecord, Recorded } from '@flower/domain/history';
import { rejectReasonIn } from '@flower/domain/rejections';
import type { TFunction } from 'i18next';
import { formatDate, formatWon } from '@/utils/format/format';
import { currentLanguage } from '@/utils/format/i18n';

type Words = TFunction<'entry'>;
type Line = Recorded['lines'][number];
type Single = Omit<Recorded, 'lines'>;
type Wording = { [Field in keyof Single]: [label: string, say: (value: NonNullable<Single[Field]>) => string] };

const wordingOf = (t: Words): Wording => ({
  wholesalerName: [t('wholesaler'), String],
  purchaseDate: [t('date'), formatDate],
  taxType: [t('tax.label'), (value) => t(`tax.${value}`)],
  vatIncluded: [t('tax.vatIncluded'), (value) => t(value ? 'history.yes' : 'history.no')],
  evidence: [t('evidence.label'), (value) => t(`evidence.${value}`)],
  supplyAmount: [t('totals.supplyAmount'), formatWon],
  vatAmount: [t('totals.vatAmount'), formatWon],
  totalAmount: [t('totals.totalAmount'), formatWon],
  rejectReason: [t('reject.reason'), (reason) => rejectReasonIn(reason, currentLanguage())],
});

function sayLine({ itemName, quantity, unit, unitPrice, amount }: Line, t: Words): string {
  const figures = [
    quantity !== null && `${t('line.quantity')} ${quantity}${unit ?? ''}`,
    unitPrice !== null && `${t('line.unitPrice')} ${formatWon(unitPrice)}`,
  ].filter(Boolean);
  return `${itemName} ${formatWon(amount)}${figures.length > 0 ? ` (${figures.join(', ')})` : ''}`;
}

/** The lines that went and those that came. A line that stayed as it was is left out. */
function describeLines([before = [], after = []]: Line[][], t: Words): string[] {
  const added = after.map((line) => sayLine(line, t));
  const removed: string[] = [];
  for (const line of before.map((each) => sayLine(each, t))) {
    if (added.includes(line)) added.splice(added.indexOf(line), 1);
    else removed.push(line);
  }
  return [
    ...removed.map((line) => t('history.removed', { line })),
    ...added.map((line) => t('history.added', { line })),
  ];
}

/** One sentence for each thing that a step in a receipt's history changed. */
export function describeChanges(changes: ReceiptChangeRecord['changes'], t: Words): string[] {
  const fields = Object.entries(wordingOf(t)).flatMap(([field, [label, say]]) => {
    const values = changes[field]?.filter((value, index) => index > 0 || value !== null);
    return values ? `${label}: ${values.map((value) => (value === null ? '–' : say(value as never))).join(' → ')}` : [];
  });
  return [...describeLines((changes.lines ?? []) as Line[][], t), ...fields];
}
