import { type CommandData, COMMANDS, type CommandType } from '@payments-admin/contract';
import type { Context } from '../context';
import type { Changes } from '../db/edits';
import type { Tx } from '../db/tables';
import { newId } from '../ids';
import { deliverCommand } from './delivery';

const keyIn = (type: CommandType, record: object): string[] =>
  COMMANDS[type].key.map((field) => String((record as Record<string, unknown>)[field]));

export const subjectOf = (type: CommandType, record: object): string =>
  [type.split('.')[0], ...keyIn(type, record)].join('/');

export const targetOf = (type: CommandType, record: object) => ({
  targetType: COMMANDS[type].targetType,
  targetId: keyIn(type, record)[0] ?? '',
  audience: [...COMMANDS[type].audience],
});

interface Telling {
  /** What staff changed. These values hold against the platform's records until it has received them. */
  changes?: Changes;
  id?: string;
  delaySeconds?: number;
}

/** Tells the platform of a change once `tx` commits. `record` carries its version, as retries may reorder. */
export async function tellPlatform<Type extends CommandType>(
  { jobs, clock }: Context,
  tx: Tx,
  type: Type,
  record: Omit<CommandData<Type>, 'changed'>,
  { changes = {}, id = newId('cmd'), delaySeconds }: Telling = {},
): Promise<void> {
  await tx
    .insertInto('commands')
    .values({
      id,
      type,
      subject: subjectOf(type, record),
      ...targetOf(type, record),
      data: JSON.stringify(COMMANDS[type].data.parse({ ...record, changed: Object.keys(changes) })),
      changes: JSON.stringify(changes),
      createdAt: clock.now(),
    })
    .execute();
  await jobs.enqueue(tx, deliverCommand, { id }, delaySeconds);
}
