import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { invoiceRevised } from '../../ledger/events';
import { bounceNotice, ourFaultNotice } from '../../templates/invoiceEmail';
import { postNotice } from '../chat/messages';
import { shopChanged } from '../shops/shops';
import { resendBouncedCopies, sendAccountantCopies } from './accountantCopies';
import { checkMailAccount } from './accountCheck';
import { cancelDeliveries } from './deliveries';
import { readBounceMailbox } from './mailbox';
import { sendDeliveries } from './outbox';
import { invoiceBounced } from './outcomes';
import { mailQueueRoutes } from './queueRoutes';
import { resendBounced } from './requests';
import { mailRoutes } from './routes';
import { forgetOldTraces } from './traces';

export const mail: Feature = {
  routes: [mailRoutes, mailQueueRoutes],
  jobs: [checkMailAccount, sendDeliveries, sendAccountantCopies, readBounceMailbox, forgetOldTraces],
  reactions: [
    on(invoiceRevised, (tx, { invoiceId }) => cancelDeliveries(tx, invoiceId)),
    on(shopChanged, async (tx, { before, after }) => {
      if (before && after.invoiceEmail !== before.invoiceEmail) await resendBounced(tx, after.id);
      if (before?.accountantEmail && after.accountantEmail !== before.accountantEmail)
        await resendBouncedCopies(tx, after.id);
    }),
    on(invoiceBounced, (tx, { shopId, invoice, recipient, isOurs }) =>
      postNotice(tx, shopId, isOurs ? ourFaultNotice(invoice) : bounceNotice(invoice, recipient)),
    ),
  ],
};
