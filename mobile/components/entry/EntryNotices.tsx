import type { EntryTask } from '@flower/domain/queue';
import { isCounted } from '@flower/domain/receipts';
import { rejectReasonIn } from '@flower/domain/rejections';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLatestReceipt } from '@/hooks/entry/useLatestReceipt';
import { useLastExchange } from '@/hooks/entry/useRemarks';
import { useLanguage } from '@/hooks/ui/useLanguage';

type Fact = [icon: IconName, words: string | false | null];

/** What to know about a receipt before typing, the owner's own words first. */
export function EntryNotices({ task }: { task: EntryTask }): ReactElement | null {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { heldBy } = task;
  const { now: receipt } = useLatestReceipt(task.receipt);
  const exchange = useLastExchange(receipt);
  const { status, paperId, taxType, rejectReason, complaint, recheck, note, unlistedWholesaler } = receipt;
  const reason = rejectReasonIn(rejectReason ?? '', language);
  const all: Fact[] = [
    ['flag-outline', complaint && t('owner.complaint', { words: complaint })],
    ['create-outline', note && t('owner.note', { words: note })],
    ['storefront-outline', unlistedWholesaler && t('owner.unlisted', { words: unlistedWholesaler })],
    ...exchange.map(({ senderRole, body }): Fact => [
      'chatbubble-outline',
      t(`ask.said.${senderRole}`, { words: body }),
    ]),
    ['warning-outline', heldBy && t('heldBy', { operator: heldBy })],
    ['eye-outline', recheck && t(`recheck.${recheck}`)],
    ['git-branch-outline', paperId && t(`split.half.${taxType}`)],
    ['information-circle-outline', isCounted(receipt) && t(status === 'invoiced' ? 'onInvoice' : 'correcting')],
    ['warning-outline', status === 'rejected' && t('wasRejected', { reason })],
  ];
  const facts = all.filter(([, words]) => words);
  if (facts.length === 0) return null;
  return (
    <View className="max-h-[35%] flex-row rounded-xl border border-glow bg-glow/15">
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-1 px-3 py-2">
        {facts.map(([icon, words], index) => (
          <View key={index} className="flex-row gap-2">
            <Icon name={icon} />
            <Text selectable className="flex-1">
              {words}
            </Text>
          </View>
        ))}
      </ScrollView>
      {receipt.messageCount > 0 && (
        <IconButton
          icon="chatbubbles-outline"
          label={t('ask.openChat')}
          onPress={() => router.push(`/thread/${receipt.shopId}`)}
        />
      )}
    </View>
  );
}
