import type { Delivery } from '@flower/domain/mail';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useDeliveries } from '@/hooks/desk/useDeliveries';
import { errorMessage, isUnreachable } from '@/utils/api/errors';
import { HistoryEntry } from './HistoryEntry';

/** A delivery that no mail server has answered for good has a state to tell beyond its attempts. */
const unanswered = (state: Delivery['state']) => state !== 'sent' && state !== 'bounced';

/** Each attempt to e-mail the invoice, newest first. Nothing shows until an e-mail has been asked for. */
export function DeliveryHistory({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const { t } = useTranslation('invoices', { keyPrefix: 'mail' });
  const { data, error } = useDeliveries(invoiceId);
  if (!data?.items.length)
    return error && !isUnreachable(error) ? <Notice tone="bad" message={errorMessage(error)} /> : null;
  return (
    <Card icon="mail-outline" title={t('title')}>
      {data.items.map(({ id, state, nextAttemptAt, recipient, attempts }) => (
        <Fragment key={id}>
          {unanswered(state) && <HistoryEntry title={t(state)} at={nextAttemptAt} who={recipient} />}
          {attempts
            .map(({ outcome, at, recipient, detail }, index) => (
              <HistoryEntry
                key={index}
                title={t(outcome)}
                at={at}
                who={recipient}
                note={outcome === 'accepted' ? null : detail}
              />
            ))
            .reverse()}
        </Fragment>
      ))}
    </Card>
  );
}
