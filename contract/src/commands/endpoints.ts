import { z } from 'zod';
import { read, write } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { Reason } from '../core/values';
import { CommandQuery, PlatformCommand } from './deliveries';

// Each command follows the permission of its own record.
const access = 'admin';
const reply = PlatformCommand;

export const commandEndpoints = {
  list: read('/commands', {
    access,
    query: CommandQuery,
    reply: pageOf(reply),
    topics: ['commands', 'clock'],
  }),
  read: read('/commands/:id', { access, reply, topics: ['commands'] }),
  /** Answers once the attempt is over, however it went. */
  retry: write('POST', '/commands/:id/retry', { access, reply: reply.pick({ id: true }) }),
  giveUp: write('POST', '/commands/:id/give-up', { access, body: z.object({ reason: Reason }), reply }),
};
