import type { UnsentCorrection } from '@flower/domain/desk';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useMarkTold, useUnsentCorrections } from '@/hooks/desk/useUnsentCorrections';
import { formatMonth, formatWon } from '@/utils/format/format';

/** What wholesalers must be told by hand, since the shop was deleted before a request could say it. */
export function UnsentCorrections(): ReactElement {
  const { t } = useTranslation('settling', { keyPrefix: 'unsent' });
  const corrections = useUnsentCorrections(useIsFocused());
  const markTold = useMarkTold();
  const [asked, setAsked] = useState<UnsentCorrection>();
  const amounts = ({ askedAmount, receiptsAmount }: UnsentCorrection): string =>
    t('amounts', { asked: formatWon(askedAmount), total: formatWon(receiptsAmount) });
  return (
    <>
      {corrections.map((each) => (
        <Card
          key={each.invoiceId}
          icon="call-outline"
          title={t(each.receiptsAmount === 0 ? 'cancellation' : 'correction', { wholesaler: each.wholesalerName })}
          subtitle={t('shop', { shop: each.shopName, month: formatMonth(each.yearMonth) })}
        >
          <Text>{amounts(each)}</Text>
          <View className="flex-row flex-wrap gap-2">
            <Button variant="secondary" label={t('told')} onPress={() => setAsked(each)} />
            <Button variant="quiet" label={t('open')} onPress={() => router.push(`/invoice/${each.invoiceId}`)} />
          </View>
        </Card>
      ))}
      {asked && (
        <ConfirmSheet
          visible
          title={t('question', { wholesaler: asked.wholesalerName })}
          message={`${amounts(asked)} ${t('warning')}`}
          confirmLabel={t('confirm')}
          onConfirm={() => markTold.mutateAsync(asked.invoiceId)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
