import { getTestServer } from './test-server.js';
/** Returns the names of the tables in which any column of any row contains `text`. */
export async function listTablesContaining(text: string) {
  const { dataSource } = getTestServer().dependencies;
  const tableNames: string[] = [];
  for (const { tableName } of dataSource.entityMetadatas) {
    const rows = await dataSource.query(
      `SELECT 1 FROM ${tableName} record WHERE record::text ILIKE $1`,
      [`%${text}%`]
    );
    if (rows.length > 0) tableNames.push(tableName);
  }
  return tableNames;
}
