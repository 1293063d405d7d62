/**
 * What stands behind a counted purchase for tax:
 * - `invoiced`: an invoice that was issued or received;
 * - `waiting`: the team is requesting or revising its invoice, or that invoice is not due yet;
 * - `other`: a card slip or cash receipt;
 * - `none`: only the wholesaler's receipt, and the due date has passed.
 */
export const COVERAGES = ['invoiced', 'waiting', 'other', 'none'] as const;
export type Coverage = (typeof COVERAGES)[number];

/** Above this, a purchase with only the wholesaler's receipt can cost the buyer a penalty. */
export const PLAIN_RECEIPT_LIMIT = 30_000;

/** `atRisk` is the part of `none` that is over the limit. */
export const COVERAGE_FILTERS = [...COVERAGES, 'atRisk'] as const;
export type CoverageFilter = (typeof COVERAGE_FILTERS)[number];
