import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { HometaxListButton } from '@/components/hometax/HometaxListButton';
import { MailNotice } from '@/components/mail/MailNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { KeyHint } from '@/components/ui/KeyHint';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { OfflineTag } from '@/components/ui/OfflineTag';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDesk } from '@/hooks/desk/useDesk';
import { useDeskSelection } from '@/hooks/desk/useDeskSelection';
import { useDeskView } from '@/hooks/desk/useDeskView';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { notTyping, useKeys } from '@/hooks/ui/useKeys';
import { shownGroups } from '@/utils/desk/deskView';
import { DeskFilters } from './DeskFilters';
import { DeskList } from './DeskList';
import { DeskSheets, type DeskSheet } from './DeskSheets';
import { DeskToolbar } from './DeskToolbar';
import { MonthSteps } from './MonthSteps';
import { MonthSummary } from './MonthSummary';
import { OtherMonths } from './OtherMonths';
import { SelectionBar } from './SelectionBar';
import { UnsentCorrections } from './UnsentCorrections';

export function DeskScreen(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const wide = useIsWide();
  const focused = useIsFocused();
  const searchRef = useRef<TextInput>(null);
  const [view, change] = useDeskView();
  const { yearMonth, by, filter } = view;
  const query = useDesk({ yearMonth, by });
  const desk = query.data;
  const groups = shownGroups(desk?.groups ?? [], view);
  const selection = useDeskSelection(view, desk?.groups);
  const [sheet, setSheet] = useState<DeskSheet>();
  // Other sheets come back when she returns to the desk; these would ask to run again.
  if (!focused && (sheet?.kind === 'selection' || sheet?.kind === 'send')) setSheet(undefined);

  useKeys(
    {
      Slash: () => searchRef.current?.focus(),
      BracketLeft: () => change({ yearMonth: shiftMonth(yearMonth, -1) }),
      BracketRight: () => yearMonth < thisMonth() && change({ yearMonth: shiftMonth(yearMonth, 1) }),
      A: () => selection.toggleGroups(groups),
      E: () => (selection.loading || selection.invoices.length > 0) && setSheet({ kind: 'selection' }),
    },
    notTyping,
  );

  const overview = (
    <View className="gap-3 pb-2">
      <MonthStepper value={yearMonth} onChange={(month) => change({ yearMonth: month })} />
      <OfflineTag query={query} />
      <MailNotice />
      {desk && (
        <MonthSummary desk={desk}>
          <MonthSteps
            key={yearMonth}
            yearMonth={yearMonth}
            onOpen={setSheet}
            onShow={(chosen) => change({ filter: chosen, search: '' })}
          />
        </MonthSummary>
      )}
      <UnsentCorrections />
      <OtherMonths shownMonth={yearMonth} onChange={change} />
      <HometaxListButton />
      {desk && <DeskFilters desk={desk} value={filter} onChange={(chosen) => change({ filter: chosen })} />}
    </View>
  );
  const toolbar = <DeskToolbar {...{ view, groups, selection, searchRef }} onChange={change} />;
  const empty = (
    <QueryState query={query} offlineTag={false}>
      {(loaded) =>
        loaded.groups.length === 0 ? (
          <EmptyState icon="documents-outline" message={t('empty')} />
        ) : (
          <EmptyState icon="search-outline" message={t('noMatch')}>
            <Button
              variant="secondary"
              label={t('showAll')}
              onPress={() => change({ filter: undefined, search: '' })}
            />
          </EmptyState>
        )
      }
    </QueryState>
  );
  const archive = (
    <IconButton icon="archive-outline" label={t('orphaned.title')} onPress={() => setSheet({ kind: 'orphaned' })} />
  );

  return (
    <Screen tab title={t('common:tabs.desk')} scroll={false} width="full" actions={archive}>
      <View className="flex-1 flex-row gap-6 px-4">
        {wide && (
          <View className="w-72">
            <ScrollView>{overview}</ScrollView>
          </View>
        )}
        <View className="flex-1">
          {wide && toolbar}
          <DeskList
            key={yearMonth}
            {...{ view, groups, selection, empty }}
            header={
              wide ? undefined : (
                <>
                  {overview}
                  {toolbar}
                </>
              )
            }
            onOpen={setSheet}
          />
          <SelectionBar selection={selection} onRun={(action) => setSheet({ kind: 'selection', action })} />
          <KeyHint keys={t('keys')} />
        </View>
      </View>
      {focused && sheet && <DeskSheets {...{ sheet, view, desk, selection }} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
