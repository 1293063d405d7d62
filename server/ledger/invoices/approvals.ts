import { Refusal } from '@flower/domain/problems';
import { inArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Tx } from '../../core/change';
import { invoiceRevisions, invoices } from '../../db/schema/invoices';

type ApprovalNo = string | null | undefined;

/** Refuses a number that another invoice has, or was given earlier in this change. */
export type ClaimApprovalNo = (invoiceId: string, approvalNo: ApprovalNo) => void;

/** A unique index cannot do this: a number may be on a past revision, and stored invoices may share one already. */
export async function approvalClaims(tx: Tx, wanted: ApprovalNo[]): Promise<ClaimApprovalNo> {
  const numbers = wanted.flatMap((approvalNo) => approvalNo ?? []);
  const holders: { id: string; approvalNo: ApprovalNo }[] = [];
  if (numbers.length > 0) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('approval numbers'), 0)`);
    const { invoiceId, approvalNo } = invoiceRevisions;
    holders.push(
      ...(await unionAll(
        tx
          .select({ id: invoices.id, approvalNo: invoices.approvalNo })
          .from(invoices)
          .where(inArray(invoices.approvalNo, numbers)),
        tx.select({ id: invoiceId, approvalNo }).from(invoiceRevisions).where(inArray(approvalNo, numbers)),
      )),
    );
  }
  return (id, approvalNo) => {
    if (!approvalNo) return;
    if (holders.some((holder) => holder.approvalNo === approvalNo && holder.id !== id)) {
      throw new Refusal('approval_no_taken', { field: 'approvalNo' });
    }
    holders.push({ id, approvalNo });
  };
}

export async function checkApprovalNo(tx: Tx, invoiceId: string, approvalNo: ApprovalNo): Promise<void> {
  (await approvalClaims(tx, [approvalNo]))(invoiceId, approvalNo);
}
