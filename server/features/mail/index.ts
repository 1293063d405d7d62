import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { invoiceRevised } from '../../ledger/events';
import { bounceNotice } from '../../templates/invoiceEmail';
import { postNotice } from '../chat/messages';
import { cancelDeliveries } from './deliveries';
import { readBounceMailbox } from './mailbox';
import { sendDeliveries } from './outbox';
import { invoiceBounced } from './outcomes';
import { mailRoutes } from './routes';

export const mail: Feature = {
  routes: [mailRoutes],
  jobs: [sendDeliveries, readBounceMailbox],
  reactions: [
    on(invoiceRevised, (tx, { invoiceId }) => cancelDeliveries(tx, invoiceId)),
    on(invoiceBounced, (tx, { shopId, invoice, recipient }) =>
      postNotice(tx, shopId, bounceNotice(invoice, recipient)),
    ),
  ],
};
