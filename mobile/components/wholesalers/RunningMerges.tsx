import { groupDigits } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useRunningMerges } from '@/hooks/wholesalers/useWholesalers';

export function RunningMerges(): ReactElement | null {
  const { t } = useTranslation('wholesalers');
  const merges = useRunningMerges();
  if (merges.length === 0) return null;
  return (
    <View className="gap-2 px-4 pb-2">
      {merges.map(({ fromId, fromName, intoName, shopsLeft }) => (
        <Notice key={fromId} message={t('merge.running', { fromName, intoName, shops: groupDigits(shopsLeft) })} />
      ))}
    </View>
  );
}
