import pg from 'pg';

const CREATE_ROLE_SQL = "CREATE ROLE saidso LOGIN CREATEDB PASSWORD 'saidso'";
const AUTHENTICATION_ERROR_CODES = ['28000', '28P01'];

/** Returns `databaseUrl` with another database name. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** `template0` allows UTF-8 on a cluster that was created with another encoding. */
export function createMissingDatabase(
  databaseUrl: string,
  templateName = 'template0'
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runAdminQueries(databaseUrl, async client => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
         TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runAdminQueries(databaseUrl, async client => {
    // WITH (FORCE) fails for a role that may not terminate an autovacuum worker.
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [databaseName]
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
  });
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQueries(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<void>
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(describeConnectionError(databaseUrl, error), { cause: error });
  }
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

function describeConnectionError(databaseUrl: string, error: unknown): string {
  const { host, username } = new URL(databaseUrl);
  if (!(error instanceof pg.DatabaseError)) {
    return `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL in apps/server/.env.`;
  }
  if (AUTHENTICATION_ERROR_CODES.includes(error.code ?? '')) {
    return `PostgreSQL at ${host} refused the role "${username}". Set DATABASE_URL in apps/server/.env, or run this in psql:\n  ${CREATE_ROLE_SQL};`;
  }
  return `PostgreSQL at ${host} refused the connection: ${error.message}`;
}
