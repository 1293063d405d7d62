import { DESK_COUNTS, type DeskCount, type DeskGroup } from '@flower/domain/desk';
import { groupDigits } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupHeader } from '@/components/ui/GroupHeader';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import type { DeskSelection } from '@/hooks/desk/useDeskSelection';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { shownInvoiceCount, type DeskView } from '@/utils/desk/deskView';
import { formatWon } from '@/utils/format/format';
import { COUNT_LOOKS, PARTNER_LOOKS } from './countLooks';
import { TickBox } from './TickBox';

interface Props {
  group: DeskGroup;
  view: DeskView;
  open: boolean;
  selection: DeskSelection;
  onToggle: () => void;
}

/** The counts that add something to the partner's state. Those to issue are all counted under another name too. */
function tellingCounts({ counts, invoiceCount, partnerState }: DeskGroup): DeskCount[] {
  const isImplied = (kind: DeskCount): boolean =>
    partnerState !== null &&
    (kind === 'differing' || kind === 'to_ask' || (kind === 'asked' && counts.asked === invoiceCount));
  return DESK_COUNTS.filter((kind) => counts[kind] > 0 && kind !== 'to_issue' && !isImplied(kind));
}

export function DeskGroupRow({ group, view, open, selection, onToggle }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const wide = useIsWide();
  const name = group.name ?? t(`unnamed.${view.by}`);
  const count = shownInvoiceCount(group, view);
  const partnership = group.id && view.by === 'wholesaler' && t(group.isPartner ? 'partner' : 'nonPartner');
  // The total is the whole group's, so it would mislead beside a part of its invoices.
  const total = count > 0 && count === group.invoiceCount && (
    <Text bold tabular>
      {formatWon(group.totalAmount)}
    </Text>
  );
  return (
    <View testID="desk-group" className="flex-row border-t border-ink/20 pb-2 pr-3">
      <TickBox
        label={t('select', { name })}
        ticked={selection.covers([group])}
        disabled={count === 0}
        onPress={() => selection.toggleGroups([group])}
      />
      <View className="flex-1">
        <GroupHeader title={name} count={count} open={open} onToggle={onToggle} trailing={wide && total} />
        <View className="flex-row flex-wrap items-center gap-1.5">
          {group.id && (
            <Text variant="caption" className="mr-1">
              {[group.detail, partnership].filter(Boolean).join(' · ')}
            </Text>
          )}
          {!wide && total}
          {group.partnerState && (
            <StatusTag label={t(`partnerState.${group.partnerState}`)} {...PARTNER_LOOKS[group.partnerState]} />
          )}
          {tellingCounts(group).map((kind) => (
            <StatusTag
              key={kind}
              label={`${t(`count.${kind}`)} ${groupDigits(group.counts[kind])}`}
              {...COUNT_LOOKS[kind]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
