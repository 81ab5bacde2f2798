import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { SetupError } from './SetupError';

const UNDEFINED_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns a client that is not connected yet. */
export function createDatabaseClient(databaseUrl: string): Client {
  const url = new URL(databaseUrl);
  // libpq, which the server uses, defaults to the operating system's user; pg reads only $USER.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = createDatabaseClient(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE) return false;
    throw error;
  }
}

/** Creates the database unless it exists. `settingName` is the variable that errors refer to. */
export async function ensureDatabase(databaseUrl: string, settingName: string): Promise<void> {
  try {
    if (await hasDatabase(databaseUrl)) return;
    const statement = `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`;
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (cause) {
    throw new SetupError(`PostgreSQL is unavailable (${cause}): start it or set ${settingName}.`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
