import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { SearchField } from '@/components/ui/SearchField';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useRecentWholesalerIds } from '@/hooks/wholesalers/useRecentWholesalerIds';
import { useWholesalerDirectory, type ListedWholesaler } from '@/hooks/wholesalers/useWholesalerDirectory';
import { findWholesalers } from '@/utils/wholesalers/wholesalerSearch';
import { RecyclingList } from '@/components/ui/RecyclingList';

interface Props {
  visible: boolean;
  onClose: () => void;
  /** The chosen wholesaler's id. */
  value: string | null | undefined;
  onChange: (wholesaler: ListedWholesaler | null) => void;
  /** Offers a first row with these words, which chooses no wholesaler. */
  noneLabel?: string;
  /** Offers what she has typed as the name of a wholesaler that is not listed. */
  onUnlisted?: (name: string) => void;
  /** For looking one up rather than naming a new receipt's: a wholesaler that has closed still has records. */
  includeInactive?: boolean;
  /** The id of a wholesaler not to offer. */
  except?: string;
}

function Choices({ value, onChange, onClose, onUnlisted, noneLabel, includeInactive, except }: Props): ReactElement {
  const { t } = useTranslation(['receipts', 'capture']);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const hasKeyboard = useHasKeyboard();
  const directory = useWholesalerDirectory();
  const recentIds = useRecentWholesalerIds();
  const wholesalers = useMemo(
    () =>
      findWholesalers(
        directory.data?.filter(({ id, active }) => id !== except && (active || includeInactive)) ?? [],
        query,
        recentIds,
      ),
    [directory.data, except, includeInactive, query, recentIds],
  );

  function row(wholesaler: ListedWholesaler | null): ReactElement {
    const chosen = (wholesaler?.id ?? null) === (value ?? null);
    const facts = wholesaler && [
      wholesaler.marketName,
      wholesaler.isPartner && t('picker.partner'),
      recentIds.includes(wholesaler.id) && t('picker.recent'),
    ];
    return (
      <View className="px-5 py-0.5">
        <OptionRow
          role="radio"
          aria-checked={chosen}
          icon={chosen ? 'radio-button-on' : 'radio-button-off'}
          label={wholesaler?.name ?? noneLabel ?? ''}
          hint={facts?.filter(Boolean).join(' · ')}
          onPress={() => {
            onClose();
            onChange(wholesaler);
          }}
        />
      </View>
    );
  }

  const name = query.normalize('NFC').trim();
  const unlisted = onUnlisted && name !== '' && (
    <View className="px-5 py-0.5">
      <OptionRow
        icon="add-circle-outline"
        label={t('capture:unlisted', { name })}
        hint={t('capture:unlistedHint')}
        onPress={() => {
          onClose();
          onUnlisted(name);
        }}
      />
    </View>
  );

  return (
    <>
      <SearchField
        label={t('picker.search')}
        placeholder={t('picker.searchHint')}
        value={typed}
        onChangeText={setTyped}
        autoFocus={hasKeyboard}
        className="px-5 pb-2 pt-1"
      />
      {wholesalers.length === 0 && unlisted}
      <View role="radiogroup" aria-label={t('wholesaler')} className="flex-1">
        <RecyclingList
          // A new search starts at its best match, wherever the last one was scrolled to.
          key={query}
          rows={wholesalers}
          extraData={value}
          keyExtractor={({ id }) => id}
          renderRow={row}
          ListHeaderComponent={noneLabel && (!query || wholesalers.length === 0) ? row(null) : null}
          ListFooterComponent={(wholesalers.length > 0 && unlisted) || null}
          ListEmptyComponent={
            <QueryState query={directory} offlineTag={false}>
              {() => (
                <EmptyState
                  icon="storefront-outline"
                  message={t(includeInactive ? 'picker.notFound' : 'picker.leaveToTeam')}
                />
              )}
            </QueryState>
          }
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </>
  );
}

/** A sheet of wholesalers, an owner's recent ones first. It searches on the device, by initial consonants too. */
export function WholesalerPicker(props: Props): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <Sheet visible={props.visible} title={t('wholesaler')} onClose={props.onClose} scroll={false}>
      <Choices {...props} />
    </Sheet>
  );
}
