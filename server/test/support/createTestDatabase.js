import {randomBytes} from 'node:crypto';
import pg from 'pg';

async function executeQuery(connectionString, sql, values) {
  const client = new pg.Client({connectionString});
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    throw new Error('TEST_DATABASE_URL must be the URL of a PostgreSQL role with CREATEDB');
  }
  const name = `vestochka_test_${randomBytes(8).toString('hex')}`;
  const url = Object.assign(new URL(serverUrl), {pathname: name}).href;
  await executeQuery(serverUrl, `CREATE DATABASE ${name}`);

  return {
    url,
    executeQuery: (sql, values) => executeQuery(url, sql, values),
    close: () => executeQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),

    async startOutage() {
      await executeQuery(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await executeQuery(
        serverUrl,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = $1 AND usename = current_user`,
        [name],
      );
    },

    endOutage: () => executeQuery(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
}
