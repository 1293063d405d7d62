import type { Period } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { showReceipts } from './showReceipts';
import { Tappable } from '../ui/Tappable';

interface Props {
  count: number;
  period?: Period;
  /** Says which total, where there are two. */
  note?: string;
}

/** The receipts that a total leaves out because the team has yet to enter them. */
export function ProcessingRow({ count, period, note }: Props): ReactElement | null {
  const { t } = useTranslation('reports');
  if (count === 0) return null;
  return (
    <Tappable
      role="button"
      onPress={() => showReceipts(t('processingTitle'), { ...period, status: 'uploaded' })}
      className="min-h-12 flex-row items-center gap-2 border-t border-ink/10 py-2.5 active:opacity-60"
    >
      <StatusTag tone="waiting" label={t('processing', { number: count })} />
      <Text variant="caption" className="flex-1 text-right">
        {note ?? t('notCounted')}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}
