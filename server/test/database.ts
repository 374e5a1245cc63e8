import sql, { raw } from 'sql-template-tag';
import { runQuery } from '@server/lib/db/client';

export async function deleteAllRows() {
  const [{ tableList }] = await runQuery(sql`
    SELECT string_agg(quote_ident(tablename), ', ') AS "tableList" FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`);
  await runQuery(sql`TRUNCATE ${raw(tableList)} RESTART IDENTITY`);
}

export async function countRows(tableName) {
  const [{ count }] = await runQuery(sql`SELECT count(*) FROM ${raw(tableName)}`);
  return count;
}
