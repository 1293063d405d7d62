import { idParamsSchema } from '@flower/domain/api';
import { readingAccuracySchema, readingQuerySchema, readingSchema, type Reading } from '@flower/domain/reading/reading';
import type { Routes } from '../../core/http/api';
import { readReceipt } from '../../ledger/receipts/read';
import { recentScores } from './accuracy';
import { isReadingOn } from './models';
import { suggestEntry } from './suggestion';

const config = { access: 'operator' } as const;

export const readingRoutes: Routes = (api, { db, settings }) => {
  const enabled = isReadingOn(settings);

  api.get(
    '/receipts/:id/reading',
    {
      config,
      schema: {
        summary: 'What the machine read on a receipt: a suggestion, which never holds its sum',
        params: idParamsSchema,
        querystring: readingQuerySchema,
        response: { 200: readingSchema },
      },
    },
    async ({ caller, params, query }): Promise<Reading> => {
      const reading = await suggestEntry(db, await readReceipt(db, caller, params.id), query.wholesalerId);
      return reading.status === 'waiting' && !enabled ? { ...reading, status: 'failed' } : reading;
    },
  );

  api.get(
    '/readings/accuracy',
    {
      config,
      schema: {
        summary: 'How often each field was kept as read, in the last 30 days',
        response: { 200: readingAccuracySchema },
      },
    },
    async () => ({ enabled, fields: await recentScores(db) }),
  );
};
