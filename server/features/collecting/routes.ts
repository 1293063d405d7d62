import { idParamsSchema } from '@flower/domain/api';
import { checklistSchema, reminderChoiceSchema } from '@flower/domain/collecting';
import { z } from 'zod';
import { ownShopId } from '../../core/access';
import type { Routes } from '../../core/http/api';
import { takeForm } from '../../ledger/invoices/pdfs';
import { formMessage } from '../../templates/collecting';
import { noteNudge, readChecklist } from './checklist';
import { chooseReminderEmail, remindsByEmail } from './reminders';

const config = { access: 'verifiedOwner' } as const;

export const collectingRoutes: Routes = (api, services) => {
  api.get(
    '/invoices/to-collect',
    {
      config,
      schema: {
        summary: 'The self-issue invoices that are still to collect, nearest deadline first',
        response: { 200: checklistSchema },
      },
    },
    async ({ caller }) => ({
      items: await readChecklist(services.db, ownShopId(caller)),
      remindsByEmail: await remindsByEmail(services.db, ownShopId(caller)),
    }),
  );

  api.put(
    '/invoice-reminders',
    {
      config,
      schema: {
        summary: 'Choose whether reminders to collect also come by e-mail',
        body: reminderChoiceSchema,
        response: { 200: reminderChoiceSchema },
      },
    },
    ({ caller, body }) => chooseReminderEmail(services, caller, body.remindsByEmail).then(() => body),
  );

  api.post(
    '/invoices/:id/call',
    {
      config,
      schema: {
        summary: 'Note that the owner set out to call the wholesaler about this form',
        params: idParamsSchema,
        response: { 200: z.object({ calledAt: z.string() }) },
      },
    },
    async ({ caller, params }) => ({ calledAt: await noteNudge(services, caller, params.id, 'calledAt') }),
  );

  api.post(
    '/invoices/:id/share',
    {
      config,
      schema: {
        summary: 'The message that goes with this form. Like its PDF, it counts as taking the form',
        params: idParamsSchema,
        response: {
          200: z.object({ sharedAt: z.string(), message: z.string(), totalAmount: z.number(), revision: z.number() }),
        },
      },
    },
    async ({ caller, params }) => {
      const sharedAt = await noteNudge(services, caller, params.id, 'sharedAt');
      const form = await takeForm(services, caller, params.id);
      return { sharedAt, message: formMessage(form), totalAmount: form.totalAmount, revision: form.revision };
    },
  );
};
