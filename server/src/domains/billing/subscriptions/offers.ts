// What may be newly put on a subscription. The locks keep it from being deleted meanwhile.
import { couponProblem } from '@payments-admin/contract';
import { isAnyOf } from '../../../core/db/expressions';
import type { Tx } from '../../../core/db/tables';
import { invalidField } from '../../../core/refusal';

export async function requireActiveAddOns(tx: Tx, ids: string[]): Promise<void> {
  const addOns = await tx.selectFrom('addOns').selectAll().where(isAnyOf('id', ids)).forKeyShare().execute();
  if (addOns.length < ids.length) throw invalidField('addOnIds', 'No such add-on');
  const withdrawn = addOns.find(({ active }) => !active);
  if (withdrawn) throw invalidField('addOnIds', `${withdrawn.name} is no longer offered`);
}

export async function requireUsableCoupon(tx: Tx, id: string, now: Date): Promise<void> {
  const coupon = await tx
    .selectFrom('coupons')
    .selectAll()
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => invalidField('couponId', 'No such coupon'));
  const problem = couponProblem(coupon, now);
  if (problem) throw invalidField('couponId', problem);
}
