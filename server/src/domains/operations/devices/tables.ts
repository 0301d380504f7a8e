import type { Ingested, Time } from '../../../core/db/columns';

export interface DeviceTables {
  devices: Ingested & { serial: string; merchantId: string; online: boolean; lastSeenAt: Time };
}
