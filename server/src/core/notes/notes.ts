import type { AdminUser, Note, NoteEndpoints } from '@payments-admin/contract';
import type { GeneratedAlways } from 'kysely';
import type { Context } from '../context';
import type { Time } from '../db/columns';
import { fetchPage } from '../db/paging';
import type { TableWith } from '../db/tables';
import type { Routes } from '../http/routing';
import { serve, type Subject } from '../http/serve';

/** Each kind of record has a table of its own, so that gaps in the ids never tell of another kind's notes. */
export type NoteColumns = Omit<Note, 'id' | 'createdAt'> & {
  id: GeneratedAlways<number>;
  recordId: string;
  createdAt: Time;
};

type NoteTable = TableWith<NoteColumns>;

/** A note names its author and cannot change, so it needs no audit entry. */
export const addNote = (
  { db, clock }: Context,
  table: NoteTable,
  author: Pick<AdminUser, 'id' | 'name'>,
  note: Pick<NoteColumns, 'recordId' | 'body'>,
): Promise<Note> =>
  db
    .insertInto(table)
    .values({ ...note, adminId: author.id, adminName: author.name, createdAt: clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();

export const serveNotes = (endpoints: NoteEndpoints, table: NoteTable, about: Subject): Routes =>
  serve(
    endpoints,
    {
      list: ({ db, params, query }) =>
        fetchPage(
          db.selectFrom(table).selectAll().where('recordId', '=', params.id),
          { list: table, direction: 'desc', by: { id: 'bigint' } },
          query,
        ),
      add: ({ context, actor, params, body }) =>
        addNote(context, table, actor, { recordId: params.id, ...body }),
    },
    { about },
  );
