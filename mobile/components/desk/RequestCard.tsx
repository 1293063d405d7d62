import type { InvoiceRequest } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { StatusTone } from '@/components/ui/statusLooks';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/utils/format/format';
import { EditWholesalerButton } from './EditWholesalerButton';
import { RequestActions } from './RequestActions';

const TONES: Record<InvoiceRequest['delivery'], StatusTone> = {
  draft: 'neutral',
  by_hand: 'warning',
  handed: 'good',
  sending: 'info',
  sent: 'good',
  undelivered: 'bad',
};

export function RequestCard({ request }: { request: InvoiceRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'desk']);
  const { delivery, recipient, failure, openedAt, remindedAt, unansweredCount, isLinkLive } = request;
  const facts = [
    recipient,
    openedAt && t('opened', { at: formatDateTime(openedAt) }),
    remindedAt && t('reminded', { at: formatDateTime(remindedAt) }),
    isLinkLive && t('expires', { at: formatDateTime(request.expiresAt) }),
  ].filter(Boolean);
  return (
    <Card
      icon="paper-plane-outline"
      title={request.wholesalerName}
      subtitle={`${formatDateTime(request.createdAt)} · ${t('desk:invoices', { count: request.invoiceIds.length })}`}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <StatusTag tone={TONES[delivery]} label={t(`delivery.${delivery}`)} />
        {unansweredCount > 0 && <StatusTag icon="time-outline" label={t('unanswered', { count: unansweredCount })} />}
        {!isLinkLive && <StatusTag icon="unlink-outline" label={t('linkDead')} />}
      </View>
      {facts.length > 0 && <Text variant="caption">{facts.join('\n')}</Text>}
      {request.needsReminder && <Notice tone="warning" message={t('remind.notice')} />}
      {delivery === 'undelivered' && (
        <Notice tone="bad" message={t('undelivered')}>
          {failure ? (
            <Text variant="caption" selectable>
              {failure}
            </Text>
          ) : null}
          <EditWholesalerButton id={request.wholesalerId} label={t('desk:action.changeAddress')} />
        </Notice>
      )}
      <RequestActions request={request} />
    </Card>
  );
}
