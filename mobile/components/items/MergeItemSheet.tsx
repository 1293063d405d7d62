import type { KnownItem } from '@flower/domain/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideItems } from '@/hooks/items/useItems';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CatalogueSearch } from './CatalogueSearch';

/** For two names that look nothing alike. The chosen item goes into the other, unless it is one of the catalogue's own. */
export function MergeItemSheet({ chosen, onClose }: { chosen: KnownItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation('items');
  const [other, setOther] = useState<KnownItem>();
  const { mutate, isPending, error } = useDecideItems();
  const [item, into] = chosen.isListed ? [other, chosen] : [chosen, other];
  const names = item && into && { itemName: item.itemName, intoName: into.itemName };

  function onSuccess(): void {
    showToast(t('merged'));
    onClose();
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t('sameAs', { name: chosen.itemName })}
      busy={isPending}
      onClose={onClose}
      footer={
        names && (
          <>
            <Text bold aria-live="polite">
              {t('question', names)}
            </Text>
            <Notice tone="bad" message={error && errorMessage(error)} />
            <Button
              label={t('merge')}
              busy={isPending}
              onPress={() => mutate({ ...names, same: true }, { onSuccess })}
            />
          </>
        )
      }
    >
      <CatalogueSearch
        offers={({ itemKey, isListed }) => itemKey !== chosen.itemKey && !(isListed && chosen.isListed)}
        onChoose={setOther}
      />
    </Sheet>
  );
}
