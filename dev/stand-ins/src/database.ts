import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/liftbar_dev';

function siblingUrl(name: string) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runSql(
  connectionString: string,
  text: string,
  values?: unknown[]
) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export const administer = (text: string) =>
  runSql(siblingUrl('postgres'), text);

export async function ensureDevDatabase() {
  try {
    await runSql(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    const isMissing = (error as { code?: string }).code === '3D000';
    if (!isMissing) throw error;
    await administer(
      `create database ${escapeIdentifier(new URL(DEV_DATABASE_URL).pathname.slice(1))}`
    );
  }
}

/** An empty database of its own, on the development server. */
export async function createScratchDatabase() {
  const name = `liftbar_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    name,
    url: siblingUrl(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
