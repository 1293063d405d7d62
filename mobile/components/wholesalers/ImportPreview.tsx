import { IMPORT_OUTCOMES, type ImportResult } from '@flower/domain/wholesalerImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingList } from '@/components/ui/FoldingList';
import { Notice } from '@/components/ui/Notice';
import { ImportedRowCard } from './ImportedRowCard';

/** What an import will do, or has done. */
export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('wholesalers');
  const { applied, created, updated, unchanged, ignoredColumns } = result;
  return (
    <>
      <Notice
        tone={applied ? 'good' : 'neutral'}
        message={t(applied ? 'import.result' : 'import.preview', { created, updated, unchanged })}
      />
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" message={t('import.ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      {IMPORT_OUTCOMES.map((outcome) => {
        const rows = result.rows.filter((row) => row.outcome === outcome);
        return rows.length === 0 ? null : (
          <FoldingList
            key={outcome}
            startsOpen
            title={t(`import.outcomes.${outcome}`)}
            items={rows}
            renderItem={(row) => <ImportedRowCard row={row} />}
          />
        );
      })}
    </>
  );
}
