import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database } from './database';

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString });
  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  await migrate(db, MIGRATIONS);
  return { db, close: () => pool.end() };
}
