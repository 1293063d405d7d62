import { tallyDraft } from '@flower/domain/entryDraft';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { forgetEntry, loadUnsavedEntries, useUnsavedEntries } from '@/store/unsavedEntries';
import { formatWon } from '@/utils/format/format';

/** Entries whose save failed after she had moved on, one at a time, until each is saved or discarded. */
export function UnsavedEntries({ except }: { except?: string }): ReactElement | null {
  const { t } = useTranslation('entry');
  const [discarding, setDiscarding] = useState<string>();
  const [first, ...others] = Object.values(useUnsavedEntries()).filter(
    ({ sending, receiptId }) => !sending && receiptId !== except,
  );
  useEffect(() => void loadUnsavedEntries(), []);
  if (!first) return null;

  const { receiptId, shopName, draft, failure = t('unsaved.unconfirmed') } = first;
  return (
    <Notice
      tone="bad"
      message={`${t('unsaved.title', { shop: shopName })} (${formatWon(tallyDraft(draft).totalAmount)}) ${failure}`}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Button label={t('unsaved.open')} onPress={() => router.push(`/entry/${receiptId}`)} />
        <Button label={t('unsaved.discard')} variant="quiet" onPress={() => setDiscarding(receiptId)} />
        {others.length > 0 && <Text variant="caption">{t('unsaved.more', { number: others.length })}</Text>}
      </View>
      <DiscardSheet
        visible={discarding !== undefined}
        onClose={() => setDiscarding(undefined)}
        onDiscard={() => discarding && forgetEntry(discarding)}
      />
    </Notice>
  );
}
