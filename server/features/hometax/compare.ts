import type { Comparison } from '@flower/domain/hometaxList';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { UploadedFile } from '../../core/http/files';
import type { Services } from '../../core/services';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { invoices } from '../../db/schema/invoices';
import { shops } from '../../db/schema/shops';
import type { Listed } from '../../ledger/invoices/listed';
import { distinctRows, readLists, type List } from './lists';
import { compareRows } from './netting';
import { loadOurInvoices, ofParties, ofPeriod } from './ours';
import { checkOwnList, holderSide } from './parties';

/** The invoices that the sender may see: everyone's, her shop's, or those of one request to a wholesaler. */
export type ListScope = 'all' | { shopId: string } | { supplierNo: string; invoiceIds: string[] };

/** Whose invoices a list speaks for. Refuses the wrong party's. */
async function spokenFor(db: Db, list: List, scope: ListScope): Promise<SQL> {
  if (scope === 'all') return ofParties(db, list, await holderSide(db, list));
  if ('supplierNo' in scope) {
    checkOwnList(list, 'supplierNo', scope.supplierNo);
    return inArray(invoices.id, scope.invoiceIds);
  }
  const [shop] = await db.select({ bizRegNo: shops.bizRegNo }).from(shops).where(eq(shops.id, scope.shopId));
  checkOwnList(list, 'buyerNo', found(shop).bizRegNo);
  return eq(invoices.shopId, scope.shopId);
}

/** Changes nothing, and stores nothing of the files. */
export async function compareLists(services: Services, files: UploadedFile[], scope: ListScope): Promise<Comparison> {
  const sender = scope === 'all' ? 'operators' : 'shopId' in scope ? scope.shopId : scope.supplierNo;
  const lists = await readLists(services, sender, files);
  const covered = [];
  for (const list of lists) covered.push(and(await spokenFor(services.db, list, scope), ofPeriod(list)));
  return compareRows(await loadOurInvoices(services, or(...covered)), distinctRows(lists));
}

/** What the ledger records of a comparison. */
export function listedInvoices({ matched, differing }: Comparison): Listed[] {
  return [...matched, ...differing].map(({ invoiceId, ours, listed, approvalNo = null }) => {
    const { totalAmount, vatAmount } = listed!;
    const isVatAlone = totalAmount === ours!.totalAmount && vatAmount !== ours!.vatAmount;
    return { invoiceId: invoiceId!, totalAmount, approvalNo, ...(isVatAlone && { vatAmount }) };
  });
}
