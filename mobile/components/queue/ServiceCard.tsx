import { PACE_DAYS, type EntryPace } from '@flower/domain/entryPace';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMailStatus } from '@/hooks/mail/useMailStatus';
import { useEntryPace } from '@/hooks/queue/useEntryPace';
import { useQueueSummary } from '@/hooks/queue/useQueue';
import { MINUTE_MS, useMinuteClock } from '@/hooks/ui/useMinuteClock';
import { formatWaiting } from '@/utils/format/format';

/** The service at a glance. What is not known, or could not be read again, is a dash. */
export function ServiceCard(): ReactElement {
  const { t } = useTranslation('service');
  const now = useMinuteClock();
  const queue = useQueueSummary();
  const pace = useEntryPace(useIsFocused());
  const mail = useMailStatus();

  const span = (ms: number): string => (ms < MINUTE_MS ? t('underMinute') : formatWaiting(0, ms));
  const waited = (since: string | null): string => (since ? span(now - Date.parse(since)) : t('noneWaiting'));
  const took = ({ medianSeconds, enteredCount }: EntryPace): string =>
    medianSeconds === null
      ? t('noneEntered', { days: PACE_DAYS })
      : t('median', { time: span(medianSeconds * 1000), number: enteredCount });
  const facts: { label: string; value: string | false; isBad?: boolean }[] = [
    { label: t('oldest'), value: queue.isSuccess && waited(queue.data.receipts.oldest) },
    { label: t('pace'), value: pace.isSuccess && took(pace.data) },
    ...(['sending', 'bounceReader'] as const).map((part) => ({
      label: t(part),
      value: mail.isSuccess && t(`states.${mail.data[part].state}`),
      isBad: Boolean(mail.data?.[part].fault),
    })),
  ];

  return (
    <Card testID="service" icon="pulse" title={t('title')}>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {facts.map(({ label, value, isBad }) => (
          <View key={label} className="min-w-32 grow basis-1/5">
            <Text variant="caption">{label}</Text>
            <Text bold tone={isBad ? 'bad' : 'ink'}>
              {value || '–'}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
