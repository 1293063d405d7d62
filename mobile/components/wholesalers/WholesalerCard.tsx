import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Wholesaler } from '@flower/domain/wholesalers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusTag } from '@/components/ui/StatusTag';
import { useIsWide } from '@/hooks/ui/useIsWide';

export function WholesalerCard({
  wholesaler,
  onPress,
}: {
  wholesaler: Wholesaler;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('wholesalers');
  const wide = useIsWide();
  const { name, marketName, bizRegNo, representative, phone, isPartner, active } = wholesaler;
  const facts = [marketName, bizRegNo && formatBizRegNo(bizRegNo), ...(wide ? [representative, phone] : [])];
  return (
    <Card
      icon="storefront"
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <View className="items-end gap-1">
          {isPartner && <StatusTag tone="good" label={t('partner')} />}
          {!active && <StatusTag icon="pause-circle-outline" label={t('inactive')} />}
        </View>
      }
    />
  );
}
