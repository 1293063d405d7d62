import type { Compared } from '@flower/domain/hometaxList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsOperator } from '@/hooks/account/useMe';
import { useHometaxList } from '@/hooks/hometax/useHometaxList';
import { errorMessage } from '@/utils/api/errors';
import { ComparisonGroups } from './ComparisonGroups';

/** For operators and owners alike. Render it only while it is open. */
export function HometaxListSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['hometaxList', 'common']);
  const role = useIsOperator() ? 'operator' : 'owner';
  const { files, result, error, comparing, applying, choose, apply } = useHometaxList();
  // An owner's list speaks only for the invoices that she collects herself.
  const recordable = (entries: Compared[] = []): number =>
    entries.filter(({ selfIssue, refusal }) => !refusal && (role === 'operator' || selfIssue)).length;
  const number = recordable(result?.matched);
  const canApply = number + recordable(result?.differing) > 0;

  const footer = result?.applied ? (
    <Button label={t('common:done')} onPress={onClose} />
  ) : (
    <>
      <Notice tone="bad" message={error && errorMessage(error)} />
      {canApply && <Button label={t('apply')} busy={applying} onPress={apply} />}
      <Button
        label={t(result ? 'chooseOthers' : 'choose')}
        variant={canApply ? 'secondary' : 'primary'}
        icon="document-attach-outline"
        busy={comparing}
        disabled={applying}
        onPress={choose}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('title')}
      busy={comparing || applying}
      closeOnBackdrop={!result}
      onClose={onClose}
      footer={footer}
    >
      {result ? (
        <>
          <Text variant="caption">{files.map(({ name }) => name).join(', ')}</Text>
          {result.applied ? (
            <Notice tone="good" message={t(`${role}.applied`, { number })} />
          ) : (
            <Notice message={canApply ? t(`${role}.preview`, { number }) : t('nothingToApply')} />
          )}
          <ComparisonGroups comparison={result} />
        </>
      ) : (
        <>
          <Text>{t(`${role}.source`)}</Text>
          <Text>{t('files')}</Text>
        </>
      )}
    </Sheet>
  );
}
