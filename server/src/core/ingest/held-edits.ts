// Which of staff's values a platform record may not replace, because it was written without knowing of them.
import { isDeepStrictEqual } from 'node:util';
import { type CommandType, isBeingSent } from '@payments-admin/contract';
import type { Changes } from '../db/edits';
import { isAnyOf } from '../db/expressions';
import type { Row, Tx } from '../db/tables';
import { subjectOf } from '../platform/commands';
import type { IngestRecord } from './resource';

export type Fields = Record<string, unknown>;

export type SentEdit = Pick<
  Row<'commands'>,
  'id' | 'changes' | 'state' | 'differs' | 'createdAt' | 'receivedAt'
>;

/** By subject and in order, the commands of this type that the records may have been written without. */
export async function editsBehind(
  tx: Tx,
  type: CommandType,
  records: IngestRecord[],
): Promise<Map<string, SentEdit[]>> {
  const bySubject = new Map<string, SentEdit[]>();
  const [oldest] = records.map(({ updatedAt }) => updatedAt).sort();
  if (!oldest) return bySubject;
  const commands = await tx
    .selectFrom('commands')
    .select(['id', 'subject', 'changes', 'state', 'differs', 'createdAt', 'receivedAt'])
    .where(
      isAnyOf(
        'subject',
        records.map((record) => subjectOf(type, record)),
      ),
    )
    .where('type', '=', type)
    .where((eb) => eb('differs', '=', true).or('receivedAt', '>', oldest))
    .orderBy('sequence')
    .execute();
  for (const { subject, ...edit } of commands)
    bySubject.set(subject, [...(bySubject.get(subject) ?? []), edit]);
  return bySubject;
}

/** For commands that were given up, once the two sides agree without them. */
export async function noteInStep(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await tx.updateTable('commands').set({ differs: false }).where(isAnyOf('id', ids)).execute();
}

/** Whether the platform wrote the record before it received the edit. One that was given up will never arrive. */
export const crosses = ({ updatedAt }: IngestRecord, edit: SentEdit): boolean =>
  edit.receivedAt ? edit.receivedAt > updatedAt : isBeingSent(edit);

/** A list keeps what each side added or removed. Any other value is replaced. */
function applyChange(sent: unknown, { before, after }: Changes[string]): unknown {
  if (!Array.isArray(sent) || !Array.isArray(before) || !Array.isArray(after)) return after;
  return [
    ...after.filter((item) => sent.includes(item) || !before.includes(item)),
    ...sent.filter((item) => !after.includes(item) && !before.includes(item)),
  ];
}

export const isSameValue = (a: unknown, b: unknown): boolean =>
  Array.isArray(a) && Array.isArray(b) ? isDeepStrictEqual(new Set(a), new Set(b)) : isDeepStrictEqual(a, b);

/** The record as the platform will have it once it has applied the edits that it crossed. */
export function withHeldEdits(
  record: Fields & IngestRecord,
  current: Fields & { editedAt: Record<string, string> },
  edits: SentEdit[],
  isBadNews?: (field: string, value: unknown) => boolean,
): Fields {
  const held: Fields = {};
  for (const edit of edits.filter((edit) => crosses(record, edit))) {
    for (const [field, change] of Object.entries(edit.changes)) {
      if (record[field] === undefined) continue;
      const value = field in held ? held[field] : record[field];
      const prevails = value !== change.before && isBadNews?.(field, value);
      held[field] = prevails ? value : applyChange(value, change);
    }
  }
  // Commands are forgotten in time, but no record from before an edit can know of it.
  for (const [field, editedAt] of Object.entries(current.editedAt)) {
    if (editedAt > record.updatedAt && field in record && !(field in held)) held[field] = current[field];
  }
  return { ...record, ...held };
}
