import { shiftDate } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PurchaseDateField } from '@/components/receipts/PurchaseDateField';
import { WholesalerPicker } from '@/components/receipts/WholesalerPicker';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useRecentWholesalerIds } from '@/hooks/wholesalers/useRecentWholesalerIds';
import { useWholesalerDirectory, type ListedWholesaler } from '@/hooks/wholesalers/useWholesalerDirectory';
import { useToday } from '@/store/captures/today';
import type { CaptureDetails } from '@/utils/capture/record';
import { formatDay } from '@/utils/format/format';

interface Props {
  /** For several photos, only what they have in common. */
  details: Partial<CaptureDetails>;
  /** The day on which the photo was taken. */
  ownDate?: string;
  /** Leaves out her recent wholesalers. */
  compact?: boolean;
  onChange: (details: Partial<CaptureDetails>) => void;
}

/** A photo's date and wholesaler, both optional. Her recent wholesalers take one tap. */
export function ShotDetails({
  details: { purchaseDate, wholesalerId, wholesalerName },
  ownDate,
  compact,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['capture', 'receipts', 'common']);
  const [open, setOpen] = useState<'date' | 'wholesaler'>();
  const directory = useWholesalerDirectory().data;
  const recent = useRecentWholesalerIds().flatMap(
    (id) => directory?.find((wholesaler) => wholesaler.id === id && wholesaler.active) ?? [],
  );
  const [dateValid, setDateValid] = useState(true);
  // One that she found by searching shows on the chip that she tapped, as its own may be off screen.
  const [foundId, setFoundId] = useState<string>();
  const searchedFor =
    Boolean(wholesalerName) && (compact || foundId === wholesalerId || !recent.some(({ id }) => id === wholesalerId));
  const today = useToday();
  const days = [
    { value: today, label: t('today') },
    { value: shiftDate(today, -1), label: t('yesterday') },
  ];

  function close(): void {
    setOpen(undefined);
    setDateValid(true);
  }

  function setWholesaler(wholesaler: ListedWholesaler | null, found?: string): void {
    setFoundId(found);
    onChange({ wholesalerId: wholesaler?.id ?? null, wholesalerName: wholesaler?.name ?? null });
  }

  function pickDay(day: string): void {
    onChange({ purchaseDate: day });
    close();
  }

  const dayLabel = purchaseDate && (days.find(({ value }) => value === purchaseDate)?.label ?? formatDay(purchaseDate));
  const ownDay =
    ownDate && ownDate < days[1]!.value ? [{ value: ownDate, label: t('ownDate', { date: formatDay(ownDate) }) }] : [];
  const chosen = (
    <>
      <Chip
        label={dayLabel ?? t('receipts:purchaseDate')}
        icon="calendar-outline"
        selected={(purchaseDate ?? today) !== today}
        onPress={() => setOpen('date')}
      />
      <Chip
        label={(searchedFor && wholesalerName) || t('receipts:wholesaler')}
        icon="search"
        selected={searchedFor}
        onPress={() => setOpen('wholesaler')}
      />
    </>
  );

  return (
    <>
      {compact ? (
        <View className="flex-row flex-wrap gap-2">{chosen}</View>
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="items-center gap-2">
          {chosen}
          {recent
            .filter(({ id }) => !searchedFor || id !== wholesalerId)
            .map((wholesaler) => (
              <Chip
                key={wholesaler.id}
                role="radio"
                label={wholesaler.name}
                selected={wholesaler.id === wholesalerId}
                onPress={() => setWholesaler(wholesaler.id === wholesalerId ? null : wholesaler)}
              />
            ))}
        </ScrollView>
      )}
      <WholesalerPicker
        visible={open === 'wholesaler'}
        onClose={close}
        value={wholesalerId}
        onChange={(wholesaler) => setWholesaler(wholesaler, wholesaler?.id)}
        onUnlisted={(name) => onChange({ wholesalerId: null, wholesalerName: name })}
        noneLabel={t('receipts:picker.leaveBlank')}
      />
      <Sheet visible={open === 'date'} title={t('receipts:purchaseDate')} onClose={close}>
        <Chips
          label={t('receipts:purchaseDate')}
          options={[...days, ...ownDay]}
          value={purchaseDate ?? ''}
          onChange={pickDay}
        />
        <PurchaseDateField
          value={purchaseDate ?? today}
          onChange={(date) => onChange({ purchaseDate: date })}
          onValidity={setDateValid}
        />
        <Button label={t('common:done')} disabled={!dateValid} onPress={close} />
      </Sheet>
    </>
  );
}
