import { isOverdue } from '@flower/domain/invoiceRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupHeader } from '@/components/ui/GroupHeader';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { useWholesalerDirectory } from '@/hooks/wholesalers/useWholesalerDirectory';
import { formatWon } from '@/utils/format/format';
import type { InvoiceGroup } from '@/utils/invoices/invoiceGroups';
import { STAGE_LOOKS } from './stageLooks';

interface Props {
  group: InvoiceGroup;
  open: boolean;
  onToggle: () => void;
}

/** A wholesaler, with how many of its invoices are at each stage. */
export function InvoiceGroupHeader({ group, open, onToggle }: Props): ReactElement {
  const { t } = useTranslation('invoiceState');
  // Two wholesalers may share a name.
  const market = useWholesalerDirectory().data?.find(({ id }) => id === group.wholesalerId)?.marketName;
  const overdue = group.invoices.filter((invoice) => isOverdue(invoice)).length;
  return (
    <View className="border-t border-ink/15 pt-1">
      <GroupHeader
        title={group.name}
        count={group.invoices.length}
        open={open}
        onToggle={onToggle}
        trailing={<Text tabular>{formatWon(group.totalAmount)}</Text>}
      />
      <View className="flex-row flex-wrap items-center gap-1.5 pl-7">
        {market ? <Text variant="caption">{market}</Text> : null}
        {group.stages.map(({ stage, count }) => (
          <StatusTag key={stage} label={`${t(`stage.${stage}`)} ${count}`} {...STAGE_LOOKS[stage]} />
        ))}
        {overdue > 0 && <StatusTag tone="bad" label={`${t('overdue')} ${overdue}`} />}
      </View>
    </View>
  );
}
