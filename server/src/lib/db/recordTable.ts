import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { QueryFunction } from './client';

export interface RecordTable<Row> {
  /** Every column, aliased to its field name. */
  selectList: Sql;
  /** Locks the row until the transaction ends. Returns undefined if no row has `id`. */
  lockRow: (id: string, runInTransaction: QueryFunction) => Promise<Row | undefined>;
  upsertRow: (row: Row, runInTransaction: QueryFunction) => Promise<void>;
  deleteRow: (id: string, runInTransaction: QueryFunction) => Promise<void>;
}

/** Builds the single-row statements of a table that has one column for each field of `Row`. */
export function defineRecordTable<Row extends { id: string }>(
  tableName: string,
  columnNames: Record<keyof Row, string>,
): RecordTable<Row> {
  const fields = Object.keys(columnNames) as (keyof Row & string)[];
  const table = raw(tableName);
  const columnList = raw(fields.map((field) => columnNames[field]).join());
  const selectList = raw(fields.map((field) => `${columnNames[field]} AS "${field}"`).join());

  return {
    selectList,
    lockRow: async (id, runInTransaction) => {
      const [row] = await runInTransaction<Row>(
        sql`SELECT ${selectList} FROM ${table} WHERE id = ${id} FOR UPDATE`,
      );
      return row;
    },
    upsertRow: async (row, runInTransaction) => {
      const values = join(fields.map((field) => row[field]));
      await runInTransaction(sql`
        INSERT INTO ${table} (${columnList}) VALUES (${values})
        ON CONFLICT (id) DO UPDATE SET (${columnList}) = (${values})`);
    },
    deleteRow: async (id, runInTransaction) => {
      await runInTransaction(sql`DELETE FROM ${table} WHERE id = ${id}`);
    },
  };
}
