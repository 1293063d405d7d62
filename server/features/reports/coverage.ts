import { COVERAGE_FILTERS, fallsUnder, type CoverageFilter } from '@flower/domain/coverage';
import { inArray, sql, type SQL } from 'drizzle-orm';
import { receipts } from '../../db/schema/receipts';
import { coverageNow, coverageWhenDue, firstUndueDate } from '../../ledger/receipts/coverage';

export function isUndueReceipt(): SQL<boolean> {
  return sql`${receipts.purchaseDate} >= ${firstUndueDate()}`;
}

/** The condition on `receipts` for those that a coverage's figure sums. */
export function hasCoverage(filter: CoverageFilter): SQL {
  const matches = (isUndue: boolean): SQL =>
    inArray(
      coverageWhenDue,
      COVERAGE_FILTERS.filter((whenDue) => fallsUnder(coverageNow(whenDue, isUndue), filter)),
    );
  return sql`case when ${isUndueReceipt()} then ${matches(true)} else ${matches(false)} end`;
}
