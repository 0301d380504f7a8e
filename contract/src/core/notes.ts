import { z } from 'zod';
import { read, write } from './endpoint';
import { pageOf, PageQuery } from './lists';
import type { Audience } from './permissions';
import type { Topic } from './topics';
import { requiredText, Timestamp } from './values';

/** What an admin wrote on a record for their colleagues. It never changes, and never leaves the console. */
export const Note = z.object({
  id: z.int(),
  adminId: z.string(),
  adminName: z.string(),
  body: z.string(),
  createdAt: Timestamp,
});
export type Note = z.infer<typeof Note>;

export const NewNote = z.object({ body: requiredText(4000) });
export type NewNote = z.infer<typeof NewNote>;

/** Makes the endpoints of the notes on one kind of record. */
export const notesAt = (
  path: '/compliance/:id/notes' | '/merchants/:id/notes',
  access: Audience,
  topic: Topic,
) => ({
  list: read(path, { access, query: PageQuery, reply: pageOf(Note), topics: [topic] }),
  add: write('POST', path, { access, body: NewNote, reply: Note }),
});
export type NoteEndpoints = ReturnType<typeof notesAt>;
