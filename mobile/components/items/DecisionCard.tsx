import type { ItemDecision } from '@flower/domain/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoDecision } from '@/hooks/items/useItems';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { formatDateTime } from '@/utils/format/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function DecisionCard({ decision, onUndone }: { decision: ItemDecision; onUndone?: () => void }): ReactElement {
  const { t } = useTranslation('items');
  const { mutateAsync } = useUndoDecision();
  const { id, itemName, intoName, same, createdAt } = decision;
  const undo = (): Promise<unknown> =>
    mutateAsync(id).then(onUndone, (error: unknown) => showToast(errorMessage(error), 'bad'));
  return (
    <Card
      testID="item-decision"
      icon={same ? 'git-merge-outline' : 'git-branch-outline'}
      title={`${itemName} ${same ? '→' : '/'} ${intoName}`}
      subtitle={`${t(same ? 'merged' : 'keptApart')} · ${formatDateTime(createdAt)}`}
      trailing={<Button variant="quiet" label={t('undo')} onPress={undo} />}
    />
  );
}
