import { seoulDate, shiftDate } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PurchaseDateField } from '@/components/receipts/PurchaseDateField';
import { WholesalerPicker } from '@/components/receipts/WholesalerPicker';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useRecentWholesalerIds } from '@/hooks/wholesalers/useRecentWholesalerIds';
import { useWholesalerDirectory, type ListedWholesaler } from '@/hooks/wholesalers/useWholesalerDirectory';
import type { CaptureDetails } from '@/utils/capture/record';
import { formatDay } from '@/utils/format/format';

interface Props {
  details: CaptureDetails;
  onChange: (details: Partial<CaptureDetails>) => void;
}

/** A photo's date and wholesaler, both optional. Her recent wholesalers take one tap. */
export function ShotDetails({
  details: { purchaseDate, wholesalerId, wholesalerName },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['capture', 'receipts', 'common']);
  const [open, setOpen] = useState<'date' | 'wholesaler'>();
  const directory = useWholesalerDirectory().data;
  const recent = useRecentWholesalerIds().flatMap(
    (id) => directory?.find((wholesaler) => wholesaler.id === id && wholesaler.active) ?? [],
  );
  const searchedFor = wholesalerId !== null && !recent.some(({ id }) => id === wholesalerId);
  const today = seoulDate();
  const days = [
    { value: today, label: t('today') },
    { value: shiftDate(today, -1), label: t('yesterday') },
  ];
  const close = (): void => setOpen(undefined);
  const setWholesaler = (wholesaler: ListedWholesaler | null): void =>
    onChange({ wholesalerId: wholesaler?.id ?? null, wholesalerName: wholesaler?.name ?? null });

  function pickDay(day: string): void {
    onChange({ purchaseDate: day });
    close();
  }

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="items-center gap-2">
        <Chip
          label={days.find(({ value }) => value === purchaseDate)?.label ?? formatDay(purchaseDate)}
          icon="calendar-outline"
          selected={purchaseDate !== today}
          onPress={() => setOpen('date')}
        />
        <Chip
          label={(searchedFor && wholesalerName) || t('receipts:wholesaler')}
          icon="search"
          selected={searchedFor}
          onPress={() => setOpen('wholesaler')}
        />
        {recent.map((wholesaler) => (
          <Chip
            key={wholesaler.id}
            role="radio"
            label={wholesaler.name}
            selected={wholesaler.id === wholesalerId}
            onPress={() => setWholesaler(wholesaler.id === wholesalerId ? null : wholesaler)}
          />
        ))}
      </ScrollView>
      <WholesalerPicker
        visible={open === 'wholesaler'}
        onClose={close}
        value={wholesalerId}
        onChange={setWholesaler}
        noneLabel={t('receipts:picker.leaveBlank')}
      />
      <Sheet visible={open === 'date'} title={t('receipts:purchaseDate')} onClose={close}>
        <Chips label={t('receipts:purchaseDate')} options={days} value={purchaseDate} onChange={pickDay} />
        <PurchaseDateField value={purchaseDate} onChange={(date) => onChange({ purchaseDate: date })} />
        <Button label={t('common:done')} onPress={close} />
      </Sheet>
    </>
  );
}
