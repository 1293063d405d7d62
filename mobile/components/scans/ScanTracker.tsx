import { SCAN_STEPS, type ScanStatus } from '@flower/domain/scans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function ScanTracker({ status }: { status: ScanStatus }): ReactElement {
  const { t } = useTranslation('scans');
  const reached = SCAN_STEPS.findIndex((step) => step === status);
  return (
    <View role="list" aria-label={t('progress')} className="gap-2">
      {SCAN_STEPS.map((step, index) => {
        const passed = index < reached || status === 'done';
        const icon = passed ? 'checkmark-circle' : index === reached ? 'arrow-forward-circle' : 'ellipse-outline';
        return (
          <View key={step} role="listitem" className="flex-row items-center gap-2">
            <Icon name={icon} size={24} tone={passed ? 'good' : 'ink'} />
            <Text bold={index === reached} className="flex-1">
              {t(`status.${step}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
