import { ATTENTION_COUNTS } from '@flower/domain/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingList } from '@/components/ui/FoldingList';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAttention } from '@/hooks/desk/useDesk';
import { describeAttention } from '@/utils/desk/describeAttention';
import type { DeskView } from '@/utils/desk/deskView';
import { formatMonth } from '@/utils/format/format';
import { COUNT_LOOKS } from './countLooks';

/** More than this many start folded. */
const FEW_MONTHS = 3;

interface Props {
  shownMonth: string;
  onChange: (change: Partial<DeskView>) => void;
}

/** What needs attention in the months that are not on screen. Each leads to its most pressing part. */
export function OtherMonths({ shownMonth, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('desk');
  const months = useAttention().data?.months.filter(({ yearMonth }) => yearMonth !== shownMonth) ?? [];
  if (months.length === 0) return null;
  return (
    <FoldingList
      title={t('attention.otherMonths')}
      items={months}
      startsOpen={months.length <= FEW_MONTHS}
      renderItem={(month) => {
        const { yearMonth, counts } = month;
        const filter = ATTENTION_COUNTS.find((kind) => counts[kind] > 0)!;
        const { icon, tone } = COUNT_LOOKS[filter];
        return (
          <OptionRow
            icon={icon}
            danger={tone === 'bad'}
            label={formatMonth(yearMonth)}
            hint={describeAttention([month])}
            onPress={() => onChange({ yearMonth, filter, search: '' })}
          />
        );
      }}
    />
  );
}
