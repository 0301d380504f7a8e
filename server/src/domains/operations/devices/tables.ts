import type { Ingested, Time } from '../../../core/db/columns';

declare module '../../../core/db/tables' {
  interface Tables {
    devices: Ingested & { serial: string; merchantId: string; online: boolean; lastSeenAt: Time };
  }
}
