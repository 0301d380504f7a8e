import type { ColumnType, Generated } from 'kysely';

/** Read as ISO 8601 text. */
export type Time = ColumnType<string, Date | string, Date | string>;
export type OptionalTime = ColumnType<string | null, Date | string | null | undefined, Date | string | null>;

/** Written as JSON text, since the driver would send an array as a SQL array. */
export type Json<Value> = ColumnType<Value, string | null | undefined, string | null>;

export interface Ingested {
  /** The platform's `updatedAt` as last ingested; null until the platform sends the record. */
  updatedAt: OptionalTime;
}

/** A record that both the platform and admins change. */
export interface Editable extends Ingested {
  version: Generated<number>;
  /** When an admin last set each field. */
  editedAt: Json<Record<string, string>>;
}
