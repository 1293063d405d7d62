import { sharesOf } from './comparisons';

/**
 * What stands behind a counted purchase for tax:
 * - `invoiced`: an invoice that was issued or received for it as it now is, even if a correction has opened since;
 * - `waiting`: its invoice is not due yet, or was issued at another amount and is being corrected;
 * - `other`: a card slip or cash receipt;
 * - `none`: only the wholesaler's receipt, and the due date has passed, whoever was to get the invoice.
 */
export const COVERAGES = ['invoiced', 'waiting', 'other', 'none'] as const;
export type Coverage = (typeof COVERAGES)[number];

/** Above this, a purchase with only the wholesaler's receipt can cost the buyer a penalty. */
export const PLAIN_RECEIPT_LIMIT = 30_000;

/** `atRisk` is the part of `none` whose paper, both halves together, is over the limit. */
export const COVERAGE_FILTERS = [...COVERAGES, 'atRisk'] as const;
export type CoverageFilter = (typeof COVERAGE_FILTERS)[number];

export function fallsUnder(coverage: CoverageFilter, filter: CoverageFilter): boolean {
  return coverage === filter || (coverage === 'atRisk' && filter === 'none');
}

export function lacksEvidence(coverage: CoverageFilter): boolean {
  return fallsUnder(coverage, 'none');
}

/** The percentage that has evidence. It is 100 only if all of it has. */
export function coveredShare({ invoiced, other, waiting, none }: Record<Coverage, number>): number {
  const [share] = sharesOf([invoiced + other, waiting + none]);
  return Math.min(share!, waiting + none > 0 ? 99.9 : 100);
}

/** What a tag or a sheet calls a purchase's evidence: its coverage, with `other` spelled out. */
export const PROOFS = ['invoiced', 'card', 'cash_receipt', 'waiting', 'none'] as const;
export type Proof = (typeof PROOFS)[number];

export function proofOf({ coverage, evidence }: { coverage: CoverageFilter; evidence: Proof }): Proof {
  return coverage === 'other' ? evidence : coverage === 'atRisk' ? 'none' : coverage;
}
