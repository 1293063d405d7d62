import { COMPARISON_GROUPS, type Compared, type Comparison } from '@flower/domain/hometaxList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingList } from '@/components/ui/FoldingList';
import { ComparedCard } from './ComparedCard';

const card = (entry: Compared): ReactElement => <ComparedCard entry={entry} />;

export function ComparisonGroups({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation('hometaxList');
  const refused = [...comparison.matched, ...comparison.differing].filter(({ refusal }) => refusal);
  return (
    <>
      {refused.length > 0 && <FoldingList startsOpen title={t('refused')} items={refused} renderItem={card} />}
      {COMPARISON_GROUPS.map((group) => (
        <FoldingList
          key={group}
          title={t(`groups.${group}`)}
          hint={t(`hints.${group}`)}
          startsOpen={group === 'differing'}
          items={comparison[group]}
          renderItem={card}
        />
      ))}
    </>
  );
}
