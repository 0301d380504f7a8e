import type { Time } from '../db/columns';

declare module '../db/tables' {
  interface Tables {
    writeOutcomes: {
      adminId: string;
      keyHash: string;
      requestHash: string;
      outcome: string | null;
      createdAt: Time;
    };
  }
}
