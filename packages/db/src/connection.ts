import { join } from 'node:path';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, DatabaseError, Pool } from 'pg';

const OPTIONS = { casing: 'snake_case' } as const;

/** The pool, or a transaction. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;
export type Database = ReturnType<typeof openDatabase>;

export function openDatabase(connectionString: string) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 5_000,
    query_timeout: 8_000,
    // A server that freezes must not keep a site locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A cut connection fails its query. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool, OPTIONS);
}

/** Drizzle's pooled transaction loses its connection when BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>
) {
  const client = await db.$client.connect();
  let workError: unknown;
  let reusable = true;
  try {
    return await drizzle(client, OPTIONS).transaction((tx) =>
      work(tx).catch((error: unknown) => {
        workError = error;
        throw error;
      })
    );
  } catch (error) {
    // Any other error came from BEGIN, COMMIT or ROLLBACK.
    reusable = error === workError;
    throw error;
  } finally {
    client.release(!reusable);
  }
}

/** Copies that start together take turns. */
export async function migrateDatabase(connectionString: string) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('liftbar-migrate'))");
    await migrate(drizzle(client), {
      migrationsFolder: join(__dirname, '../migrations'),
    });
  } finally {
    await client.end();
  }
}

// Connection, login, missing database, deadlock, resources, shutdown, standby.
const OUTAGE_STATE = /^(08|28|3D|40|53|55|57|25006|25P03)/;
const OUTAGE_MESSAGE = /connection (terminated|error)|timeout/i;

/** Whether the database is away, as opposed to a query being wrong. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseError)
    return OUTAGE_STATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (!(error instanceof Error)) return false;
  if (error.cause) return isOutage(error.cause);
  return 'syscall' in error || OUTAGE_MESSAGE.test(error.message);
}

/** The row of a statement that always yields one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement returned no row');
  return row;
}
