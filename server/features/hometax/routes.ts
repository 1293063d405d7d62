import { listQuerySchema, listResultSchema } from '@flower/domain/hometaxList';
import { scopedShopId } from '../../core/access';
import type { Routes } from '../../core/http/api';
import { languageOf, refusalBody } from '../../core/http/errors';
import { MULTIPART } from '../../core/http/files';
import { recordListed } from '../../ledger/invoices/listed';
import { compareLists, listedInvoices } from './compare';
import { readHometaxUploads } from './uploads';

export const hometaxListRoutes: Routes = (api, services) => {
  api.post(
    '/hometax-lists',
    {
      config: { access: 'verified' },
      schema: {
        summary: "Compare invoices with Hometax's lists of issued ones. Nothing changes without `apply=true`",
        ...MULTIPART,
        querystring: listQuerySchema,
        response: { 200: listResultSchema },
      },
    },
    async (request) => {
      const { caller, query } = request;
      const shopId = scopedShopId(caller);
      const comparison = await compareLists(services, await readHometaxUploads(request), shopId ? { shopId } : 'all');
      if (!query.apply) return { ...comparison, applied: false };
      const refusals = await recordListed(services, caller, listedInvoices(comparison));
      for (const entry of [...comparison.matched, ...comparison.differing]) {
        const refusal = refusals.get(entry.invoiceId!);
        if (refusal) entry.refusal = refusalBody(refusal, languageOf(request)).message;
      }
      return { ...comparison, applied: true };
    },
  );
};
