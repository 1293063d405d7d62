import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';

interface Props {
  /** Exactly as it came from `onChange`: any other text would break the syllable that is being composed. */
  typed: string;
  onChange: (typed: string) => void;
}

export function ReceiptSearch({ typed, onChange }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <SearchField
      label={t('search.label')}
      placeholder={t('search.hint')}
      value={typed}
      onChangeText={onChange}
      className="px-4 py-1"
      trailing={
        typed ? (
          <IconButton icon="close-circle" label={t('search.clear')} onPress={() => onChange('')} />
        ) : (
          <View className="w-12 items-center">
            <Icon name="search" />
          </View>
        )
      }
    />
  );
}
