import { HOMETAX_MANDATORY_FIELDS, type HometaxPlan } from '@flower/domain/documents';
import { vatDrift } from '@flower/domain/invoiceRules';
import type { Party } from '@flower/domain/invoices';
import type { AskKind } from '@flower/domain/invoiceWord';
import { chunks } from '@flower/domain/lists';
import { sum } from '@flower/domain/money';
import type { RequestScope } from '@flower/domain/requests';
import type { Services } from '../../core/services';
import { kindOfAsk, needsAsking } from '../../ledger/invoices/asks';
import { loadParties } from '../../ledger/invoices/content';
import { inInvoiceScope, selectManyInvoices } from '../../ledger/invoices/read';
import { idsOf } from '../../ledger/invoices/words';

const PARTIES_AT_ONCE = 200;

interface OutgoingRow {
  wholesalerId: string;
  shopId: string;
  supplier: Party;
  buyer: Party;
  kind: AskKind;
}

export function missingFields(party: Party): HometaxPlan['missing'][number]['fields'] {
  return HOMETAX_MANDATORY_FIELDS.filter((field) => !party[field]);
}

function findMissing(rows: OutgoingRow[]): HometaxPlan['missing'] {
  const parties = new Map<string, Party & { party: 'wholesaler' | 'shop' }>(
    rows.flatMap(({ wholesalerId, supplier, shopId, buyer }) => [
      [wholesalerId, { party: 'wholesaler', ...supplier }],
      [shopId, { party: 'shop', ...buyer }],
    ]),
  );
  return [...parties].flatMap(([id, details]) => {
    const fields = missingFields(details);
    return fields.length > 0 ? { party: details.party, id, name: details.name, fields } : [];
  });
}

/** What the partners have yet to be asked for, and what an operator should see before it goes out. */
export async function readOutgoing(
  services: Services,
  scope: RequestScope,
): Promise<Omit<HometaxPlan, 'files' | 'revisedCount'> & { rows: OutgoingRow[] }> {
  const open = await selectManyInvoices(services, inInvoiceScope({ ...scope, status: 'requested' }));
  const wanted = open.filter(needsAsking);
  const rows: OutgoingRow[] = [];
  for (const step of chunks(wanted, PARTIES_AT_ONCE)) {
    const parties = await loadParties(services.db, idsOf(step));
    for (const invoice of step) {
      const both = parties.get(invoice.id);
      if (!both) continue;
      rows.push({
        ...both,
        wholesalerId: invoice.wholesalerId,
        shopId: invoice.shopId!,
        kind: kindOfAsk(invoice, both),
      });
    }
    await services.giveWay();
  }
  return {
    rows,
    missing: findMissing(rows.filter(({ kind }) => kind === 'new')),
    underReviewCount: sum(open.map(({ underReviewCount }) => underReviewCount)),
    heldCount: open.filter(({ askState }) => askState === 'held').length,
    drifting: wanted
      .filter(vatDrift)
      .map((invoice) => ({ ...invoice, invoiceId: invoice.id, vatDrift: vatDrift(invoice) })),
  };
}
