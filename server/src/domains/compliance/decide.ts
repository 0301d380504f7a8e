import { ACCESS, type CaseDetail, ComplianceCase, type DecisionRequest } from '@payments-admin/contract';
import type { z } from 'zod';
import { writeAudit } from '../../core/audit/log';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import type { Context } from '../../core/context';
import { transact } from '../../core/db/transact';
import { tellPlatform } from '../../core/platform/commands';
import { Refusal } from '../../core/refusal';
import { readCase } from './cases';
import { followKycCases } from './kyc';

export function decideCase(
  context: Context,
  actor: Actor,
  id: string,
  { decision, reason, version }: z.output<typeof DecisionRequest>,
): Promise<CaseDetail> {
  return transact(context.db, async (tx) => {
    await tx.selectFrom('complianceCases').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const current = await readCase(tx, id);
    if (current.status !== 'open') {
      throw new Refusal(
        'already_decided',
        `Already ${current.status} by ${current.decidedByName ?? 'the platform'}`,
      );
    }
    if (version !== undefined && version !== current.version) {
      throw new Refusal(
        'conflict',
        'The evidence changed after you opened this case. Review it, then decide.',
      );
    }
    requireStepUp(actor, context.clock);

    await tx
      .updateTable('complianceCases')
      .set({
        status: decision === 'approve' ? 'approved' : 'rejected',
        decisionReason: reason,
        decidedBy: actor.id,
        decidedAt: context.clock.now().toISOString(),
        decidedHere: true,
        version: current.version + 1,
      })
      .where('id', '=', id)
      .execute();
    await writeAudit(context, tx, actor, {
      action: `case.${decision}`,
      targetId: id,
      audience: ACCESS.compliance,
      reason,
    });
    if (current.kind === 'kyc') await followKycCases(context, tx, actor, [current.merchantId]);

    const decided = await readCase(tx, id);
    await tellPlatform(context, tx, 'case.decided', ComplianceCase.parse(decided));
    return decided;
  });
}
