import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Every session is in UTC, so this only rearranges `2027-01-06 08:09:33.5+00`; a `Date` costs far more. */
function isoOf(value: string): string {
  if (!value.endsWith('+00')) return new Date(value).toISOString();
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** A point in time, held in code as the ISO string that the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: isoOf,
});

export const NOW = sql`now()`;

export function fromNow(ms: number): SQL {
  return sql`now() + make_interval(secs => ${ms / 1000})`;
}

/** A sum as a number, and 0 over no rows. */
export function sumOf(value: SQLWrapper, where: SQLWrapper = sql`true`): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${where}), 0)`.mapWith(Number);
}

export function countOf(where: SQLWrapper = sql`true`): SQL<number> {
  return sql`count(*) filter (where ${where})`.mapWith(Number);
}

/** A placeholder of its own name for each field of a prepared insert. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, Placeholder> {
  return Object.fromEntries(names.map((name) => [name, sql.placeholder<string>(name)])) as Record<Name, Placeholder>;
}
