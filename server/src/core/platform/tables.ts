import type { CommandState, CommandType, Permission } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Json, OptionalTime, Time } from '../db/columns';
import type { Changes } from '../db/edits';

declare module '../db/tables' {
  interface Tables {
    commands: {
      id: string;
      sequence: Generated<number>;
      type: CommandType;
      /** What it is about, as in `feature/mer_1/tips`. A later command on a subject carries the earlier ones. */
      subject: string;
      targetType: string;
      targetId: string;
      audience: Permission[];
      data: Json<object>;
      changes: Json<Changes>;
      state: Generated<CommandState>;
      differs: Generated<boolean>;
      attempts: Generated<number>;
      lastStatus: number | null;
      detail: string | null;
      /** From the platform's `Retry-After`. */
      notBefore: OptionalTime;
      createdAt: Time;
      /** When the platform accepted it, or a later command that carried it. */
      receivedAt: OptionalTime;
    };
  }
}
