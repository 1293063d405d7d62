import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { TaxType } from '@flower/domain/money';
import type { FieldChange, ImportedRow } from '@flower/domain/wholesalerImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function ImportedRowCard({ row }: { row: ImportedRow }): ReactElement {
  const { t } = useTranslation('wholesalers');
  const { sheet, name, changes = [], reason, keptName = '', leftOut } = row;

  function show(field: FieldChange['field'], value: FieldChange['from']): string {
    if (typeof value === 'boolean') return t(value ? 'import.yes' : 'import.no');
    if (!value) return t('import.blank');
    if (field === 'defaultTaxType') return t(`taxTypes.${value as TaxType}`);
    return field === 'bizRegNo' ? formatBizRegNo(value) : value;
  }

  const details =
    row.outcome === 'added'
      ? changes.map(({ field, to }) => `${t(`fields.${field}`)}: ${show(field, to)}`).join(' · ')
      : changes
          .map(({ field, from, to }) => `${t(`fields.${field}`)}: ${show(field, from)} → ${show(field, to)}`)
          .join('\n');
  return (
    <Card
      title={name}
      subtitle={reason ? t(`import.reasons.${reason}`, { name: keptName }) : details}
      trailing={
        <Text variant="caption" className="max-w-24 self-start">
          {`${sheet} ${t('import.row', { number: row.row })}`.trim()}
        </Text>
      }
    >
      {changes.some(({ field }) => field === 'name') && <Notice tone="warning" message={t('import.renames')} />}
      {leftOut && <Notice message={t('import.leftOut', { addresses: leftOut.join(', ') })} />}
    </Card>
  );
}
