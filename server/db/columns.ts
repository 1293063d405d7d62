import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A point in time, held in code as the ISO string that the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const NOW = sql`now()`;

export function fromNow(ms: number): SQL {
  return sql`now() + make_interval(secs => ${ms / 1000})`;
}

/** A sum as a number, and 0 over no rows. The drivers disagree on the type of a raw one. */
export function sumOf(value: SQLWrapper, where: SQLWrapper = sql`true`): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${where}), 0)`.mapWith(Number);
}

export function countOf(where: SQLWrapper = sql`true`): SQL<number> {
  return sql`count(*) filter (where ${where})`.mapWith(Number);
}
