import { shiftMonth, thisMonth } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Select } from '@/components/ui/Select';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { formatMonth } from '@/utils/format/format';
import type { TabFilter } from '@/utils/receipts/receiptRows';
import { StatusFilter } from './StatusFilter';
import { WholesalerPicker } from './WholesalerPicker';

/** Tax records are kept for five years. */
const MONTHS_OFFERED = 72;

interface Props {
  filter: TabFilter;
  onChange: (filter: TabFilter) => void;
}

export function ReceiptFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const [choosingWholesaler, setChoosingWholesaler] = useState(false);
  const wholesaler = useWholesalerDirectory().data?.find(({ id }) => id === filter.wholesalerId);
  const months = Array.from({ length: MONTHS_OFFERED }, (_, ago) => shiftMonth(thisMonth(), -ago));
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2 pt-1">
      <Select
        chip
        label={t('filter.month')}
        restingLabel={t('filter.month')}
        options={[
          { value: undefined, label: t('filter.allMonths') },
          ...months.map((month) => ({ value: month, label: formatMonth(month) })),
        ]}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
      <Chip
        label={wholesaler?.name ?? t('wholesaler')}
        icon="chevron-down"
        selected={filter.wholesalerId !== undefined}
        onPress={() => setChoosingWholesaler(true)}
      />
      <WholesalerPicker
        visible={choosingWholesaler}
        onClose={() => setChoosingWholesaler(false)}
        includeInactive
        noneLabel={t('filter.allWholesalers')}
        value={filter.wholesalerId}
        onChange={(chosen) => onChange({ ...filter, wholesalerId: chosen?.id })}
      />
      <StatusFilter value={filter} onChange={(standing) => onChange({ ...filter, ...standing })} />
    </View>
  );
}
