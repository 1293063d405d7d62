import { groupDigits } from '@flower/domain/money';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@flower/domain/wholesalerImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useImportWholesalers } from '@/hooks/wholesalers/useWholesalers';
import { ApiError, errorMessage, hasCode, isUnreachable } from '@/utils/api/errors';
import { pickFile } from '@/utils/device/pickFile';
import { ImportPreview } from './ImportPreview';

const SHOWN_PROBLEMS = 200;
const LIMITS = { rows: groupDigits(MAX_IMPORT_ROWS), megabytes: MAX_IMPORT_BYTES / 2 ** 20 };

export function ImportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['wholesalers', 'common']);
  const { mutate, isPending, data: result, error, variables: step } = useImportWholesalers();
  const file = step?.file;
  const problems = error instanceof ApiError && hasCode(error, 'import_bad_rows') ? Object.values(error.fields) : [];

  async function choose(): Promise<void> {
    // Android gives CSV files several different types, so none is filtered out: the server goes by content.
    const picked = await pickFile();
    if (picked) mutate({ file: picked });
  }

  const canApply = file && result && result.created + result.updated > 0;
  const canRecheck = file && (isUnreachable(error) || hasCode(error, 'import_outdated'));
  const footer = result?.applied ? (
    <Button label={t('common:done')} onPress={onClose} />
  ) : (
    <>
      {canApply && <Button label={t('import.apply')} onPress={() => mutate({ file, previewKey: result.previewKey })} />}
      {canRecheck && <Button label={t('import.recheck')} onPress={() => mutate({ file })} />}
      <Button
        label={t(isPending ? 'import.working' : 'import.choose')}
        variant={canApply || canRecheck ? 'secondary' : 'primary'}
        icon="document-attach-outline"
        busy={isPending}
        onPress={choose}
      />
    </>
  );

  return (
    <Sheet visible title={t('import.title')} busy={isPending} onClose={onClose} footer={footer}>
      {file && <Text bold>{file.name}</Text>}
      {result && <ImportPreview result={result} />}
      {error && (
        <Notice
          tone="bad"
          message={problems.length > 0 ? t('import.refused', { number: problems.length }) : errorMessage(error)}
        />
      )}
      {problems.slice(0, SHOWN_PROBLEMS).map((problem) => (
        <Text key={problem} selectable>
          {problem}
        </Text>
      ))}
      {problems.length > SHOWN_PROBLEMS && (
        <Text bold>{t('import.more', { number: problems.length - SHOWN_PROBLEMS })}</Text>
      )}
      {!result && problems.length === 0 && (
        <>
          <Text>{t('import.files', LIMITS)}</Text>
          <Text>{t('import.columns')}</Text>
          <Text>{t('import.repeat')}</Text>
        </>
      )}
    </Sheet>
  );
}
