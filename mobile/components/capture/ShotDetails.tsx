import { seoulDate, shiftDate } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PurchaseDateField } from '@/components/receipts/PurchaseDateField';
import { StallPicker } from '@/components/receipts/StallPicker';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useRecentStallIds } from '@/hooks/wholesalers/useRecentStallIds';
import { useStallDirectory, type Stall } from '@/hooks/wholesalers/useStallDirectory';
import type { CaptureDetails } from '@/store/captures/record';
import { formatDay } from '@/utils/format/format';

interface Props {
  details: CaptureDetails;
  onChange: (details: Partial<CaptureDetails>) => void;
}

/** A photo's date and wholesaler, both optional. Her recent stalls take one tap. */
export function ShotDetails({
  details: { purchaseDate, wholesalerId, wholesalerName },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['capture', 'receipts', 'common']);
  const [open, setOpen] = useState<'date' | 'stall'>();
  const directory = useStallDirectory().data;
  const recent = useRecentStallIds().flatMap((id) => directory?.find((stall) => stall.id === id && stall.active) ?? []);
  const searchedFor = wholesalerId !== null && !recent.some(({ id }) => id === wholesalerId);
  const today = seoulDate();
  const days = [
    { value: today, label: t('today') },
    { value: shiftDate(today, -1), label: t('yesterday') },
  ];
  const close = (): void => setOpen(undefined);
  const setStall = (stall: Stall | null): void =>
    onChange({ wholesalerId: stall?.id ?? null, wholesalerName: stall?.name ?? null });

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
          onPress={() => setOpen('stall')}
        />
        {recent.map((stall) => (
          <Chip
            key={stall.id}
            role="radio"
            label={stall.name}
            selected={stall.id === wholesalerId}
            onPress={() => setStall(stall.id === wholesalerId ? null : stall)}
          />
        ))}
      </ScrollView>
      <StallPicker
        visible={open === 'stall'}
        onClose={close}
        value={wholesalerId}
        onChange={setStall}
        noneLabel={t('receipts:stall.leaveBlank')}
      />
      <Sheet visible={open === 'date'} title={t('receipts:purchaseDate')} onClose={close}>
        <Chips label={t('receipts:purchaseDate')} options={days} value={purchaseDate} onChange={pickDay} />
        <PurchaseDateField value={purchaseDate} onChange={(date) => onChange({ purchaseDate: date })} />
        <Button label={t('common:done')} onPress={close} />
      </Sheet>
    </>
  );
}
