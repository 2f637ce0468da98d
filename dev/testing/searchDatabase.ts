import type { Pool } from 'pg';

/** Returns the tables, in every schema, with a row that contains `text` in any column. */
export async function listTablesContaining(pool: Pool, text: string) {
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    // A row's text form shows a bytea column in hexadecimal.
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) + strpos(record::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
