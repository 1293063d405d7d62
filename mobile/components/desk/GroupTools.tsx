import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { groupScope, type DeskRow, type DeskView } from '@/utils/desk/deskView';
import { hasUnasked } from '@/utils/desk/monthSteps';
import { errorMessage } from '@/utils/api/errors';
import type { DeskSheet } from './DeskSheets';

interface Props {
  row: Extract<DeskRow, { kind: 'tools' }>;
  view: DeskView;
  onOpen: (sheet: DeskSheet) => void;
}

/** What can be done for an open group as a whole, and how the loading of its invoices is going. */
export function GroupTools({ row: { group, loading, error }, view, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['desk', 'requests']);
  const { id, counts } = group;

  function showUnprocessed(): void {
    const filter = { month: view.yearMonth, status: 'uploaded', ...groupScope(group, view.by) };
    router.push({ pathname: '/receipt-list', params: { ...filter, title: t('count.unprocessed') } });
  }

  const tools = [
    hasUnasked(group) && (
      <Chip
        key="send"
        icon="paper-plane-outline"
        label={t('askPartner')}
        onPress={() => onOpen({ kind: 'send', partner: group })}
      />
    ),
    group.isPartner && group.invoiceCount > 0 && (
      <Chip
        key="requests"
        icon="mail-outline"
        label={t('requests:title')}
        onPress={() => onOpen({ kind: 'requests', partner: group })}
      />
    ),
    counts.ready + counts.scanned > 0 && (
      <Chip key="create" icon="add" label={t('create.group')} onPress={() => onOpen({ kind: 'create', group })} />
    ),
    id && group.isPartner && counts.to_issue > 0 && (
      <Chip
        key="hometax"
        icon="grid-outline"
        label={t('hometax.title')}
        onPress={() => onOpen({ kind: 'hometax', id })}
      />
    ),
    counts.unprocessed > 0 && (
      <Chip key="receipts" icon="chevron-forward" label={t('showUnprocessed')} onPress={showUnprocessed} />
    ),
  ].filter(Boolean);

  return (
    <View className="min-h-px">
      {tools.length > 0 && <View className="flex-row flex-wrap gap-2 pb-2 pl-12">{tools}</View>}
      {loading && <Spinner />}
      <Notice tone="bad" message={error && errorMessage(error)} />
    </View>
  );
}
