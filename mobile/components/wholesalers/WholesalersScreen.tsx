import type { Wholesaler } from '@flower/domain/wholesalers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useWholesalers } from '@/hooks/wholesalers/useWholesalers';
import { showToast } from '@/store/toast';
import { ImportSheet } from './ImportSheet';
import { RunningMerges } from './RunningMerges';
import { WholesalerCard } from './WholesalerCard';
import { WholesalerFormSheet } from './WholesalerFormSheet';

export function WholesalersScreen(): ReactElement {
  const { t } = useTranslation(['wholesalers', 'common', 'items']);
  const [typed, setTyped] = useState('');
  const [sheet, setSheet] = useState<'add' | 'import' | Wholesaler>();
  const q = typed.trim();
  const list = useWholesalers({ q, includeInactive: true });
  const close = (): void => setSheet(undefined);

  return (
    <Screen tab title={t('common:tabs.wholesalers')} scroll={false}>
      <View className="flex-row flex-wrap gap-2 px-4 pb-2 pt-1">
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={typed}
          onChangeText={setTyped}
          className="grow-[20] basis-72"
        />
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          <Button label={t('common:add')} icon="add" onPress={() => setSheet('add')} className="grow" />
          <Button
            label={t('import.open')}
            variant="secondary"
            icon="cloud-upload-outline"
            onPress={() => setSheet('import')}
            className="grow"
          />
          <Button
            label={t('items:title')}
            variant="secondary"
            icon="flower-outline"
            onPress={() => router.push('/items')}
            className="grow"
          />
        </View>
      </View>
      <RunningMerges />
      <PagedList
        // A new search starts at the top, wherever the last one was scrolled to.
        key={q}
        list={list}
        rows={list.items}
        keyExtractor={({ id }) => id}
        renderRow={(wholesaler) => <WholesalerCard wholesaler={wholesaler} onPress={() => setSheet(wholesaler)} />}
        empty={<EmptyState icon="storefront-outline" message={t(q ? 'noMatch' : 'empty')} />}
      />
      {sheet === 'import' && <ImportSheet onClose={close} />}
      {sheet && sheet !== 'import' && (
        <WholesalerFormSheet
          mergeable
          wholesaler={sheet === 'add' ? undefined : sheet}
          initialName={list.items.length === 0 ? q : ''}
          onSaved={() => showToast(t('common:saved'), 'good')}
          onClose={close}
        />
      )}
    </Screen>
  );
}
