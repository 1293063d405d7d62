import type { HometaxPlan } from '@flower/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { useSaveHometaxFile } from '@/hooks/desk/useDesk';
import { errorMessage } from '@/utils/api/errors';
import { formatWon } from '@/utils/format/format';

export function HometaxFileRow({
  file,
  disabled,
}: {
  file: HometaxPlan['files'][number];
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation('desk');
  const save = useSaveHometaxFile(file);
  return (
    <>
      <OptionRow
        icon={save.isSuccess ? 'checkmark-circle-outline' : 'download-outline'}
        label={file.name}
        hint={`${t('invoices', { count: file.rowCount })} · ${formatWon(file.totalAmount)}`}
        disabled={disabled || save.isPending}
        onPress={() => save.mutate()}
      />
      <Notice tone="bad" message={save.error && errorMessage(save.error)} />
    </>
  );
}
