import type { Generated } from 'kysely';
import type { Time } from '../../../core/db/columns';
import type { Shelf } from './shelves';

declare module '../../../core/db/tables' {
  interface Tables {
    rollupBlocks: Omit<Shelf, 'bucket'> & { id: Generated<string>; bucket: Time; size: number; data: Buffer };
    rollupKeys: { kind: 'merchants' | 'cells'; number: number; key: string; stamp: number };
    rollupsUnbuilt: { reached: number };
    subscriptionKinds: { planId: string; addOnIds: string[]; couponId: string | null; holders: number };
  }
}
