import type { AdminUser } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { invalidField } from '../../core/refusal';

export type Subscriber = Pick<Row<'merchants'>, 'id' | 'status' | 'planId'>;

declare module '../../core/hooks' {
  interface Hooks {
    /** An admin has closed this locked merchant, or changed its plan, while its subscription runs. */
    subscriberChanged?(context: Context, tx: Tx, admin: AdminUser, merchant: Subscriber): Promise<void>;
    /** The platform has closed these locked merchants while their subscriptions run. */
    subscribersClosed?(context: Context, tx: Tx, merchantIds: string[]): Promise<void>;
  }
}

/** The lock keeps the plan from being deleted meanwhile. */
export async function requireActivePlan(tx: Tx, id: string): Promise<Row<'plans'>> {
  const plan = await tx.selectFrom('plans').selectAll().where('id', '=', id).forKeyShare().executeTakeFirst();
  if (!plan?.active) throw invalidField('planId', plan ? 'This plan is no longer offered' : 'No such plan');
  return plan;
}
