import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const DATABASE_TIMEOUT_MS = 5000;

export function createPool(databaseUrl, log) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: DATABASE_TIMEOUT_MS,
  });
  pool.on('error', error => log.warn({err: error}, 'Idle database connection failed'));
  return pool;
}

/** Instances that start together wait for each other on an advisory lock. */
export async function applyMigrations(databaseUrl, log) {
  try {
    const migrations = await runner({
      databaseUrl: {connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS},
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    });
    log.info({appliedMigrations: migrations.map(({name}) => name)}, 'Database is up to date');
  } catch (error) {
    const detail = error.message || error.code;
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${detail}`, {cause: error});
  }
}
