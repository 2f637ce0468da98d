import type { Pool } from 'pg';

/** Returns the tables, in every schema, with a row that contains one of `texts` in any column. */
export async function listTablesContaining(pool: Pool, ...texts: string[]) {
  // A row's text form shows a bytea column in hexadecimal.
  const searchTexts = texts.flatMap(text => [text, Buffer.from(text).toString('hex')]);
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`);
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record, unnest($1::text[]) AS search_text
      WHERE strpos(record::text, search_text) > 0`,
      [searchTexts],
    );
    if (rowCount > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
