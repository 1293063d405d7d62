import type { PlaceOnSheet } from '@flower/domain/checking';
import type { Lookalike } from '@flower/domain/duplicates';
import { router, useLocalSearchParams } from 'expo-router';
import { Activity, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/ScreenHeader';
import { Spinner } from '@/components/ui/Spinner';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { useEntryRun } from '@/hooks/entry/useEntryRun';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { NEXT_IN_QUEUE, type EntryRun } from '@/store/entryRun';
import { EntryForm } from './EntryForm';
import { PhotoPane } from './PhotoPane';
import { UnsavedEntries } from './UnsavedEntries';
import { WaitingCount } from './WaitingCount';

function NothingOpen({ run }: { run: EntryRun }): ReactElement {
  const { t } = useTranslation('entry');
  if (run.loading || run.single) return <Spinner />;
  return (
    <View className="w-full max-w-3xl flex-1 self-center px-4">
      <UnsavedEntries />
      {run.error ? (
        <ErrorState error={run.error} onRetry={run.fill} />
      ) : (
        <EmptyState icon="checkmark-done" message={t('allDone')}>
          {run.skipped.length > 0 && <Button label={t('revisit')} onPress={run.revisitSkipped} />}
          <Button variant="secondary" label={t('toQueue')} onPress={() => router.dismissTo('/queue')} />
        </EmptyState>
      )}
    </View>
  );
}

export function EntryScreen(): ReactElement {
  const { t } = useTranslation('entry');
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useEntryRun(id);
  const { current, ahead, single } = run;
  const hasKeyboard = useHasKeyboard();
  const [other, setOther] = useState<Lookalike>();
  const [place, setPlace] = useState<PlaceOnSheet>();

  const finished = single && !current;
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  // Once she has moved on, a reload must bring her back to the queue's work and not to the first receipt.
  const movedOn = !single && id !== NEXT_IN_QUEUE && current !== undefined && current.receipt.id !== id;
  useEffect(() => {
    if (movedOn) router.setParams({ id: NEXT_IN_QUEUE });
  }, [movedOn]);

  // At a desk the next form is built unseen while she types, as its photo is, and both take over in one frame.
  const forms = [current, hasKeyboard && ahead].map(
    (task) =>
      task && (
        <Activity
          key={`${task.receipt.id} ${task.receipt.version} ${run.restarts}`}
          mode={task === current ? 'visible' : 'hidden'}
        >
          <EntryForm task={task} run={run} onCompare={setOther} onPlace={setPlace} />
        </Activity>
      ),
  );

  return (
    <Screen title={current?.shopName ?? t('title')} scroll={false} width="full" actions={!single && <WaitingCount />}>
      {current ? (
        <TwoPanes
          first={<PhotoPane task={current} ahead={ahead?.receipt} other={other} place={place} />}
          second={forms}
        />
      ) : (
        <NothingOpen run={run} />
      )}
    </Screen>
  );
}
