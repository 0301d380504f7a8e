import type { Context } from '../context';
import type { Tx } from '../db/tables';
import { newId } from '../ids';
import type { Job } from '../jobs/queue';
import type { Command } from './platform';

export const deliverCommand: Job<Command> = {
  name: 'deliver-command',
  async run({ platform }, command) {
    await platform.announce(command);
    return 'done';
  },
};

/** Tells the platform of a change once `tx` commits. `record` carries its version, as retries may reorder. */
export const tellPlatform = ({ jobs }: Context, tx: Tx, type: string, record: object): Promise<void> =>
  jobs.enqueue(tx, deliverCommand, { id: newId('cmd'), type, data: record });
