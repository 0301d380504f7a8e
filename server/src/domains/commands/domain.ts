import type { Domain } from '../../core/domain';
import { countStuckCommands, forgetOldCommands } from './queue';
import { commandRoutes } from './routes';

export const commands: Domain = {
  routes: [commandRoutes],
  chores: [{ name: 'old commands', pauseMs: 3_600_000, run: forgetOldCommands }],
  queues: { platform_commands: countStuckCommands },
};
