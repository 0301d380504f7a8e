import {
  type MerchantDetail,
  type MerchantEdit,
  type NewMerchant,
  phoneProblem,
  readPhone,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { createOnce, defaultsIn } from '../../core/db/create-once';
import { requireVersion } from '../../core/db/edits';
import { transact } from '../../core/db/transact';
import { invalidField } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { auditMerchant, saveMerchant, tellOfMerchant } from './changes';
import { requireActivePlan } from './plan';
import { lockMerchant, readMerchant } from './read';

function toE164(phone: string, country: string): string {
  const problem = phoneProblem(phone, country);
  if (problem) throw invalidField('phone', problem);
  return readPhone(phone, country) ?? phone;
}

export function createMerchant(
  context: Context,
  actor: Actor,
  id: string,
  form: NewMerchant,
): Promise<MerchantDetail> {
  const values = { ...form, phone: toE164(form.phone, form.country), planId: form.planId ?? null };
  const now = context.clock.now().toISOString();

  return transact(context.db, async (tx) => {
    // A repeat is answered even if its plan has been withdrawn since.
    const isRepeat = await tx.selectFrom('merchants').select('id').where('id', '=', id).executeTakeFirst();
    if (values.planId && !isRepeat) await requireActivePlan(tx, values.planId);
    const stamps = { status: 'draft', kycStatus: 'not_started', createdAt: now, stepChangedAt: now } as const;
    const row = await createOnce(tx, { table: 'merchants', noun: 'merchant' }, { id, ...values }, stamps);
    if (!row) return readMerchant(tx, id);
    await auditMerchant(context, tx, actor, { action: 'merchant.create', targetId: id });
    return tellOfMerchant(context, tx, { ...defaultsIn(row, values), id });
  });
}

export function editMerchant(
  context: Context,
  actor: Actor,
  id: string,
  { version, ...values }: MerchantEdit,
): Promise<MerchantDetail> {
  return transact(context.db, async (tx) => {
    const current = await lockMerchant(tx, id);
    // An ingested number that does not parse may stay as it is.
    const phone =
      values.phone === undefined || values.phone === current.phone
        ? undefined
        : toE164(values.phone, values.country ?? current.country);
    if (values.planId && values.planId !== current.planId) await requireActivePlan(tx, values.planId);
    requireVersion(current, version);

    // A region belongs to its country, and payments without one take the merchant's.
    const region = values.country && values.country !== current.country ? null : undefined;
    const changes = await saveMerchant(context, tx, current, { ...values, phone, region });
    if (!changes) return readMerchant(tx, id);
    await auditMerchant(context, tx, actor, { action: 'merchant.update', targetId: id, changes });
    if (changes.planId && current.subscribed) {
      const merchant = { ...current, planId: values.planId ?? null };
      for (const hooks of context.hooks) await hooks.subscriberChanged?.(context, tx, actor, merchant);
    }
    return tellOfMerchant(context, tx, current);
  });
}
