import type { Agreement, Plan, SubscriptionStatus } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Editable, OptionalTime, Time } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    plans: Omit<Plan, 'version'> & Editable;
    addOns: Editable & { id: string; name: string; priceMinor: number; active: boolean };
    coupons: Editable & {
      id: string;
      code: string;
      percentOff: number | null;
      amountOffMinor: number | null;
      expiresAt: OptionalTime;
      active: boolean;
    };
    agreements: Pick<Agreement, 'id' | 'kind' | 'body' | 'effectiveAt'> &
      Editable & { label: string; sequence: Generated<number> };
    subscriptions: Editable & {
      merchantId: string;
      planId: string;
      status: SubscriptionStatus;
      renewsAt: Time;
      addOnIds: string[];
      couponId: string | null;
    };
  }
}
