import type pg from 'pg';

export type SessionSettings = Record<string, string | number>;

const ALWAYS: SessionSettings = { timezone: 'UTC', datestyle: 'ISO', jit: 'off', random_page_cost: 1.1 };

/** By statement: PgBouncer refuses them as start-up parameters, and `?options=` in the address would replace them. */
export async function configureSession(client: pg.ClientBase, settings: SessionSettings = {}): Promise<void> {
  const statements = Object.entries({ ...ALWAYS, ...settings }).map(([name, value]) => `set ${name} = '${value}'`);
  await client.query(statements.join('; '));
}
