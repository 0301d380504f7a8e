import type { Context } from '../context';
import type { Row } from '../db/tables';
import type { Actor } from '../sessions/sessions';
import type { KeptTable, RecordKind } from './kind';
import { recordStore } from './store';

interface OnRecord {
  context: Context;
  actor: Actor;
  params: { id: string };
}

/** The handlers of a record's usual endpoints, but for its list. */
export function recordHandlers<Table extends KeptTable, Item extends object>(kind: RecordKind<Table, Item>) {
  type Values = Partial<Row<Table>>;
  return {
    read: ({ context, params }: OnRecord) => recordStore(context, kind).read(params.id),
    create: ({ context, actor, body }: Omit<OnRecord, 'params'> & { body: Values & { id?: string } }) =>
      recordStore(context, kind).create(actor, body),
    edit: ({ context, actor, params, body }: OnRecord & { body: Values & { version?: number } }) =>
      recordStore(context, kind).edit(actor, params.id, body),
    remove: ({ context, actor, params, query }: OnRecord & { query: { version?: number } }) =>
      recordStore(context, kind).remove(actor, params.id, query.version),
  };
}
