import { merchantNoteEndpoints } from '@payments-admin/contract';
import { type NoteColumns, serveNotes } from '../../core/notes/notes';
import { MERCHANT } from './routes';

declare module '../../core/db/tables' {
  interface Tables {
    merchantNotes: NoteColumns;
  }
}

export const merchantNoteRoutes = serveNotes(merchantNoteEndpoints, 'merchantNotes', MERCHANT);
