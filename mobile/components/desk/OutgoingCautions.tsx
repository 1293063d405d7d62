import type { HometaxPlan } from '@flower/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoldingList } from '@/components/ui/FoldingList';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatWon } from '@/utils/format/format';
import { EditWholesalerButton } from './EditWholesalerButton';

type Cautions = Omit<HometaxPlan, 'files' | 'revisedCount'>;

/** What to see before rows go to a wholesaler, by request or by download, and can no longer be taken back. */
export function OutgoingCautions({ cautions }: { cautions: Cautions }): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'caution' });
  const { missing, drifting, underReviewCount, heldCount } = cautions;
  return (
    <>
      {missing.map(({ id, name, party, fields }) => (
        <Notice
          key={id}
          tone="warning"
          message={t('missing', { name, fields: fields.map((field) => t(`field.${field}`)).join(', ') })}
        >
          {party === 'wholesaler' && <EditWholesalerButton id={id} label={t('fill')} />}
        </Notice>
      ))}
      {underReviewCount > 0 && <Notice tone="warning" message={t('underReview', { count: underReviewCount })} />}
      {drifting.length > 0 && (
        <Notice tone="warning" message={t('drifting', { count: drifting.length })}>
          <FoldingList
            title={t('driftList')}
            items={drifting}
            renderItem={({ shopName, wholesalerName, vatDrift }) => (
              <ValueRow label={`${shopName} · ${wholesalerName}`} value={formatWon(vatDrift)} />
            )}
          />
        </Notice>
      )}
      {heldCount > 0 && <Notice message={t('held', { count: heldCount })} />}
    </>
  );
}
