import type { Wholesaler } from '@flower/domain/wholesalers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCloseSheet } from '@/hooks/ui/useSheetStack';
import { MergeSheet } from './MergeSheet';

interface Props {
  wholesaler: Wholesaler;
  /** The form has edits, which a merge would drop. */
  unsaved: boolean;
}

/** Sits in a wholesaler's form, which closes after a merge. */
export function MergeButton({ wholesaler, unsaved }: Props): ReactElement {
  const { t } = useTranslation('wholesalers');
  const [open, setOpen] = useState(false);
  const closeForm = useCloseSheet();
  return (
    <>
      <Button
        label={t('merge.open')}
        variant="secondary"
        icon="git-merge-outline"
        disabled={unsaved}
        onPress={() => setOpen(true)}
        className="mt-2"
      />
      {unsaved && <Text variant="caption">{t('merge.saveFirst')}</Text>}
      {open && <MergeSheet from={wholesaler} onMerged={closeForm} onClose={() => setOpen(false)} />}
    </>
  );
}
