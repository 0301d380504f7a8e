import { commandEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { giveUp, listCommands, readCommand, requireRetryable, retryNow } from './queue';

export const commandRoutes = serve(commandEndpoints, {
  list: ({ context, actor, query }) => listCommands(context, actor, query),
  read: ({ db, actor, params }) => readCommand(db, actor, params.id),
  retry: { record: ({ db, actor, params }) => requireRetryable(db, actor, params.id), finish: retryNow },
  giveUp: ({ context, actor, params, body }) => giveUp(context, actor, params.id, body.reason),
});
