import type { Spend } from '@flower/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWon } from '@/utils/format/format';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { showReceipts, type ReceiptFilter } from './showReceipts';
import { Tappable } from '../ui/Tappable';

const LONGEST_IN_DISPLAY_SIZE = 13;

interface Props {
  title: string;
  icon?: IconName;
  spend: Spend;
  /** The receipts that make up the total. */
  filter: ReceiptFilter;
  testID?: string;
  /** Figure rows. */
  children?: ReactNode;
}

/** The summary card: a total in large type, then the figures that explain it. */
export function TotalCard({ title, icon = 'wallet-outline', spend, filter, testID, children }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const total = formatWon(spend.totalAmount);
  return (
    <Card className="pb-1">
      <View>
        <Tappable role="button" onPress={() => showReceipts(title, filter)} className="gap-2 pb-3 active:opacity-60">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <View className="flex-1">
              <Text bold>{title}</Text>
              <Text variant="caption">{t('receipts', { count: spend.receiptCount })}</Text>
            </View>
            <Icon name="chevron-forward" size={16} />
          </View>
          <Text variant={total.length > LONGEST_IN_DISPLAY_SIZE ? 'title' : 'display'} tabular testID={testID}>
            {total}
          </Text>
        </Tappable>
        {children}
      </View>
    </Card>
  );
}
