import type { ReactElement } from 'react';
import { useMailStatus } from '@/hooks/mail/useMailStatus';
import { HeldMailNotice } from './HeldMailNotice';
import { MailFaultNotice } from './MailFaultNotice';

/** Whatever an operator must know or decide about mail. It shows nothing while all is well. */
export function MailNotice(): ReactElement | null {
  const { data } = useMailStatus();
  if (!data) return null;
  const { sending, bounceReader, held } = data;
  return (
    <>
      {sending.fault && <MailFaultNotice part="sending" fault={sending.fault} retryAt={sending.retryAt} />}
      {held > 0 && <HeldMailNotice held={held} />}
      {bounceReader.fault && <MailFaultNotice part="bounceReader" fault={bounceReader.fault} />}
    </>
  );
}
