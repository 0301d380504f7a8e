import type { Kysely, Selectable, Transaction } from 'kysely';

/** Each owner adds its own in a `tables.ts`. */
export interface Tables {
  databaseStamp: { mode: 'demo' | 'live'; currency?: string };
}

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export type TableName = keyof Tables;
export type Row<Table extends TableName> = Selectable<Tables[Table]>;

/** The tables that have at least these columns. */
export type TableWith<Columns> = {
  [Table in TableName]: Tables[Table] extends Columns ? Table : never;
}[TableName];
