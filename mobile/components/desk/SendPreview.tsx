import type { DeskTally } from '@flower/domain/desk';
import { ASK_KINDS } from '@flower/domain/invoiceWord';
import type { RequestPreview } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatMonth } from '@/utils/format/format';
import { OutgoingCautions } from './OutgoingCautions';

interface Props {
  yearMonth: string;
  preview: RequestPreview;
  receipts: Pick<DeskTally['counts'], 'unprocessed' | 'scanned'>;
}

export function SendPreview({ yearMonth, preview, receipts: { unprocessed, scanned } }: Props): ReactElement {
  const { t } = useTranslation(['requests', 'desk']);
  const { wholesalerCount, byHandCount, counts } = preview;
  return (
    <>
      {wholesalerCount > 0 && (
        <Card
          icon="paper-plane-outline"
          title={t('send.partners', { count: wholesalerCount })}
          subtitle={formatMonth(yearMonth)}
        >
          {ASK_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
            <ValueRow key={kind} label={t(`kind.${kind}`)} value={t('desk:invoices', { count: counts[kind] })} />
          ))}
        </Card>
      )}
      <Text>{t(wholesalerCount > 0 ? 'send.frozen' : 'send.nothing')}</Text>
      {preview.isMonthRunning && <Notice tone="warning" message={t('desk:caution.running')} />}
      {unprocessed > 0 && <Notice tone="warning" message={t('desk:caution.unprocessed', { count: unprocessed })} />}
      <OutgoingCautions cautions={preview} />
      {scanned > 0 && <Notice message={t('send.scanned', { count: scanned })} />}
      {byHandCount > 0 && <Notice tone="info" message={t('send.byHand', { count: byHandCount })} />}
    </>
  );
}
