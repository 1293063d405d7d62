import { idParamsSchema } from '@flower/domain/api';
import type { Period } from '@flower/domain/dates';
import {
  changeQuerySchema,
  itemListSchema,
  mainItemsSchema,
  monthChangeSchema,
  priceBookSchema,
  priceQuerySchema,
  priceReportSchema,
} from '@flower/domain/prices';
import {
  homeReportSchema,
  monthlyQuerySchema,
  monthlyReportSchema,
  periodQuerySchema,
  requestedPeriod,
  taxReportSchema,
  wholesalerReportSchema,
} from '@flower/domain/reports';
import { ownShopId } from '../../core/access';
import type { Caller } from '../../core/actors';
import type { Routes } from '../../core/http/api';
import { homeReport } from './home';
import { listItems, mainItems } from './items';
import { monthChange } from './monthChange';
import { monthlyReport } from './monthly';
import { priceBook } from './priceBook';
import { priceReport } from './prices';
import type { ShopPeriod } from './scope';
import { taxReport } from './tax';
import { wholesalerReport } from './wholesalers';

const config = { access: 'verifiedOwner' } as const;

function scopeOf(caller: Caller, query: Partial<Period>): ShopPeriod {
  return { shopId: ownShopId(caller), ...requestedPeriod(query) };
}

export const reportRoutes: Routes = (api, { db }) => {
  api.get(
    '/reports/home',
    {
      config,
      schema: { summary: 'This month against the last, and what needs the owner', response: { 200: homeReportSchema } },
    },
    ({ caller }) => homeReport(db, ownShopId(caller)),
  );

  api.get(
    '/reports/monthly',
    {
      config,
      schema: {
        summary: 'Totals by month, oldest first, empty months included',
        querystring: monthlyQuerySchema,
        response: { 200: monthlyReportSchema },
      },
    },
    ({ caller, query }) => monthlyReport(db, ownShopId(caller), query),
  );

  api.get(
    '/reports/wholesalers',
    {
      config,
      schema: {
        summary: 'Wholesalers ranked by spending; both dates are inclusive',
        querystring: periodQuerySchema,
        response: { 200: wholesalerReportSchema },
      },
    },
    ({ caller, query }) => wholesalerReport(db, scopeOf(caller, query)),
  );

  api.get(
    '/reports/wholesalers/:id/items',
    {
      config,
      schema: {
        summary: 'The main items bought from one wholesaler',
        params: idParamsSchema,
        querystring: periodQuerySchema,
        response: { 200: mainItemsSchema },
      },
    },
    ({ caller, params, query }) => mainItems(db, scopeOf(caller, query), params.id),
  );

  api.get(
    '/reports/tax',
    {
      config,
      schema: {
        summary: 'Spending by tax type, and how much of it has an invoice or other evidence',
        querystring: periodQuerySchema,
        response: { 200: taxReportSchema },
      },
    },
    ({ caller, query }) => taxReport(db, scopeOf(caller, query)),
  );

  api.get(
    '/reports/items',
    { config, schema: { summary: 'The items that have a price to compare', response: { 200: itemListSchema } } },
    ({ caller }) => listItems(db, ownShopId(caller)),
  );

  api.get(
    '/reports/prices',
    {
      config,
      schema: {
        summary: 'What each wholesaler charged for one unit of an item, VAT included',
        querystring: priceQuerySchema,
        response: { 200: priceReportSchema },
      },
    },
    ({ caller, query }) => priceReport(db, scopeOf(caller, query), query),
  );

  api.get(
    '/reports/price-book',
    {
      config,
      schema: {
        summary: 'For each item: the last price, the range of the last 30 days, and the same month last year',
        response: { 200: priceBookSchema },
      },
    },
    ({ caller }) => priceBook(db, ownShopId(caller)),
  );

  api.get(
    '/reports/change',
    {
      config,
      schema: {
        summary: 'Why two months differ: quantities, prices, and items added or dropped',
        querystring: changeQuerySchema,
        response: { 200: monthChangeSchema },
      },
    },
    ({ caller, query }) => monthChange(db, ownShopId(caller), query),
  );
};
