import type { Audience } from '@payments-admin/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Editable } from '../db/columns';
import type { Db, Row, TableWith, Tx } from '../db/tables';

export type KeptTable = TableWith<Editable & { id: string }>;

type RecordCheck<Table extends KeptTable> = (
  tx: Tx,
  row: Row<Table>,
  context: Context,
) => Promise<void> | void;

/** What the shared reads and writes need to know about one kind of record. */
export interface RecordKind<Table extends KeptTable, Item> {
  table: Table;
  /** Names it in ids, audit entries and commands, as in `add_on.update`. */
  thing: string;
  audience: Audience;
  /** The records as replies show them. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each kind joins other tables
  select(db: Db, now: Date): SelectQueryBuilder<any, any, Item>;
  /** What replies call the count of its edits, where `version` means something else. */
  versionField?: 'revision';
  /** Sends `<thing>.updated` and `<thing>.deleted` to the platform. */
  tellsPlatform?: boolean;
  /** These throw to refuse. Each sees the row locked, and a new one already in place. */
  checkNew?: RecordCheck<Table>;
  checkEditable?: RecordCheck<Table>;
  checkDeletable?: RecordCheck<Table>;
  /** By constraint name, the field to blame and the message when a write breaks it. */
  constraints?: Record<string, [field: string, problem: string]>;
}

export const nounOf = ({ thing }: { thing: string }): string => thing.replaceAll('_', ' ');
