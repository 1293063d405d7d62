import { Refusal, type ProblemCode } from '@flower/domain/problems';

/** The record, or a 404. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw new Refusal('not_found');
  return row;
}

/** Refuses a write that was prepared against an older version of the record. */
export function checkVersion(record: { version: number }, expected: number | undefined): void {
  if (expected !== undefined && expected !== record.version) throw new Refusal('stale_version');
}

/** For `.catch()`: turns the violation of one named constraint into a refusal. */
export function onViolation(constraint: string, code: ProblemCode, field?: string): (error: Error) => never {
  return (error) => {
    const cause = error.cause as { constraint?: string } | undefined;
    throw cause?.constraint === constraint ? new Refusal(code, { field }) : error;
  };
}
