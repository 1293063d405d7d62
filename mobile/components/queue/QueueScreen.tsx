import { QUEUE_KINDS, type QueueKind } from '@flower/domain/queue';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttentionCard } from '@/components/desk/AttentionCard';
import { UnsentCorrections } from '@/components/desk/UnsentCorrections';
import { UnsavedEntries } from '@/components/entry/UnsavedEntries';
import { MailNotice } from '@/components/mail/MailNotice';
import { BatchesButton } from '@/components/scans/BatchesButton';
import { PaperReturns } from '@/components/scans/PaperReturns';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeader } from '@/components/ui/GroupHeader';
import { KeyHint } from '@/components/ui/KeyHint';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { notTyping, useKeys } from '@/hooks/ui/useKeys';
import { MINUTE_MS, useMinuteClock } from '@/hooks/ui/useMinuteClock';
import { useQueued, useQueueSummary, useReadingAccuracy } from '@/hooks/queue/useQueue';
import { NEXT_IN_QUEUE } from '@/store/entryRun';
import { formatWaiting } from '@/utils/format/format';
import { AccuracyCard } from './AccuracyCard';
import { QueueRow, type QueueItem } from './QueueRow';
import { ServiceCard } from './ServiceCard';

type Row =
  QueueItem | { id: string; heading: QueueKind } | { id: string; more: QueueKind } | { id: string; isOverview: true };

export function QueueScreen(): ReactElement {
  const { t } = useTranslation(['queue', 'common']);
  // Behind the entry screen the lists would be fetched again after every save.
  const inFront = useIsFocused();
  const now = useMinuteClock();
  const { data: summary } = useQueueSummary();
  const lanes = {
    shops: useQueued('shops', inFront),
    batches: useQueued('batches', inFront),
    receipts: useQueued('receipts', inFront),
  };
  const [folded, setFolded] = useState<Partial<Record<QueueKind, boolean>>>({});
  const start = (): void => router.push(`/entry/${NEXT_IN_QUEUE}`);
  const find = (): void => router.push('/find');
  useKeys({ S: start, Slash: find }, notTyping);

  const waiting = QUEUE_KINDS.flatMap((kind): Row[] => {
    const { items, hasNextPage } = lanes[kind];
    const heading = { id: kind, heading: kind };
    if (items.length === 0) return [];
    if (folded[kind]) return [heading];
    return [heading, ...items, ...(hasNextPage ? [{ id: `more ${kind}`, more: kind }] : [])];
  });

  const accuracy = useReadingAccuracy(inFront);
  const scores = accuracy?.enabled ? accuracy.fields : undefined;
  const overview = (
    <View className="gap-3">
      <ServiceCard />
      {scores && <AccuracyCard scores={scores} />}
    </View>
  );
  const rows: Row[] = waiting.length > 0 ? [{ id: 'overview', isOverview: true }, ...waiting] : waiting;

  function renderRow(row: Row): ReactElement {
    if ('isOverview' in row) return overview;
    if ('more' in row) return <Button variant="quiet" label={t('more')} onPress={lanes[row.more].loadMore} />;
    if (!('heading' in row)) return <QueueRow item={row} now={now} />;
    const kind = row.heading;
    const { count = lanes[kind].items.length, oldest } = summary?.[kind] ?? {};
    const waited = oldest && now - Date.parse(oldest) >= MINUTE_MS && formatWaiting(oldest, now);
    return (
      <GroupHeader
        title={t(`kinds.${kind}`)}
        count={count}
        open={!folded[kind]}
        onToggle={() => setFolded({ ...folded, [kind]: !folded[kind] })}
        trailing={waited && <Text variant="caption">{t('longest', { time: waited })}</Text>}
      />
    );
  }

  // The list's loading and error states are those of whichever part is not there yet.
  const list = Object.values(lanes).find(({ data, error }) => !data || error) ?? lanes.receipts;
  return (
    <Screen tab title={t('common:tabs.queue')} scroll={false}>
      <View className="gap-2 px-4 py-2">
        <UnsavedEntries />
        <View className="flex-row flex-wrap gap-2">
          <Button
            icon="create-outline"
            label={t('start')}
            className="grow-[3]"
            disabled={summary?.receipts.count === 0}
            onPress={start}
          />
          <Button variant="secondary" icon="search" label={t('find.open')} className="grow" onPress={find} />
          <BatchesButton />
        </View>
      </View>
      <PagedList
        list={list}
        rows={rows}
        renderRow={renderRow}
        keyExtractor={({ id }) => id}
        getItemType={(row) => Object.keys(row).join()}
        onEndReached={folded.receipts ? undefined : lanes.receipts.loadMore}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-1.5">
            <MailNotice />
            <AttentionCard />
            <UnsentCorrections />
            <PaperReturns />
          </View>
        }
        empty={
          <>
            <View className="px-4 py-1.5">{overview}</View>
            <EmptyState icon="checkmark-done" message={t('empty')} />
          </>
        }
      />
      <KeyHint keys={t('keys')} />
    </Screen>
  );
}
