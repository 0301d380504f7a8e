import type { Message } from '@payments-admin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Ingested } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    conversations: {
      id: string;
      lastMessageAt: Generated<string>;
      lastSequence: Generated<number>;
      readSequence: Generated<number>;
      unreadCount: Generated<number>;
    };
    messages: Ingested & Omit<Message, 'state' | 'adminName'> & { sequence: GeneratedAlways<number> };
  }
}
