import type { Wholesaler } from '@flower/domain/wholesalers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MergeSheet } from './MergeSheet';

interface Props {
  wholesaler: Wholesaler;
  /** The form has edits, which a merge would drop. */
  unsaved: boolean;
  onMerged: () => void;
}

/** iOS cannot dismiss two sheets at once, so the form closes this long after the merge's own. */
const DISMISSAL_MS = 200;

export function MergeButton({ wholesaler, unsaved, onMerged }: Props): ReactElement {
  const { t } = useTranslation('wholesalers');
  const [open, setOpen] = useState(false);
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
      {open && (
        <MergeSheet
          from={wholesaler}
          onMerged={() => setTimeout(onMerged, DISMISSAL_MS)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
