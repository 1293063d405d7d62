import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePriceBook } from '@/hooks/reports/useReports';
import { searchItems } from '@/utils/reports/items';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/SearchField';
import { PriceCard } from './PriceCard';

export function PriceBookScreen(): ReactElement {
  const { t } = useTranslation('prices');
  const [typed, setTyped] = useState('');
  const query = usePriceBook();
  const book = query.data;
  const rows = searchItems(book?.items ?? [], typed);
  return (
    <Screen title={t('book.title')} scroll={false}>
      <SearchField
        label={t('search')}
        placeholder={t('book.searchHint')}
        value={typed}
        onChangeText={setTyped}
        className="px-4 pb-1"
        trailing={
          typed !== '' && <IconButton icon="close-circle" label={t('book.clear')} onPress={() => setTyped('')} />
        }
      />
      <PagedList
        key={typed}
        list={query}
        rows={rows}
        keyExtractor={({ itemName, unit }) => `${itemName}\n${unit}`}
        keyboardDismissMode="on-drag"
        renderRow={(entry) => <PriceCard entry={entry} book={book!} />}
        empty={<EmptyState icon="pricetags-outline" message={t(book?.items.length ? 'noMatch' : 'noItems')} />}
        ListFooterComponent={
          book && rows.length > 0 ? (
            <Text variant="caption" className="px-5 pt-3">
              {t('book.method')} {book.omittedCount > 0 && t('book.omitted', { number: book.omittedCount })}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
