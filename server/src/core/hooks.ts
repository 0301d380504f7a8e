import type { CommandType } from '@payments-admin/contract';
import type { Context } from './context';

/** Where lower code lets a domain above it take part. Each owner adds its own. */
export interface Hooks {
  /** For commands whose reply a domain acts on. Each sends the one with that id, and throws unless it is accepted. */
  senders?: Partial<Record<CommandType, (context: Context, id: string) => Promise<void>>>;
}
