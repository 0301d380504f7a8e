import {
  type AcknowledgeRequest,
  type CaseDetail,
  ComplianceCase,
  type DecisionRequest,
} from '@payments-admin/contract';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { requireVersion } from '../../core/db/edits';
import { transact } from '../../core/db/transact';
import { tellPlatform } from '../../core/platform/commands';
import { Refusal } from '../../core/refusal';
import { type Actor, requireStepUp } from '../../core/sessions/sessions';
import { readCase } from './cases';
import { auditCase, lockCase, type LockedCase, requireOpen } from './changes';
import { followKycCases, lockMerchants } from './kyc';

/** An officer's review outlasts their own taking of the case, but not a colleague's. */
function requireReviewed(current: LockedCase, reviewed: number, actor: Actor): void {
  if (reviewed < current.evidenceVersion || reviewed > current.version)
    requireVersion(
      current,
      reviewed,
      'The evidence changed after you opened this case. Review it, then decide.',
    );
  if (current.assigneeId !== null && current.assigneeId !== actor.id)
    requireVersion(current, reviewed, `${current.assigneeName} has taken this case since you opened it`);
}

export function decideCase(
  context: Context,
  actor: Actor,
  id: string,
  { decision, reason, version }: z.output<typeof DecisionRequest>,
): Promise<CaseDetail> {
  return transact(context.db, async (tx) => {
    await lockMerchants(tx, [(await readCase(tx, id)).merchantId]);
    const current = await lockCase(tx, id);
    requireOpen(current);
    if (version !== undefined) requireReviewed(current, version, actor);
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
    await auditCase(context, tx, actor, { action: `case.${decision}`, targetId: id, reason });
    if (current.kind === 'kyc')
      await followKycCases(context, tx, [current.merchantId], { officer: actor, caseId: id });

    const decided = await readCase(tx, id);
    await tellPlatform(context, tx, 'case.decided', ComplianceCase.parse(decided));
    return decided;
  });
}

export function acknowledgeNews(
  context: Context,
  actor: Actor,
  id: string,
  { reason, version }: z.output<typeof AcknowledgeRequest>,
): Promise<CaseDetail> {
  return transact(context.db, async (tx) => {
    const current = await lockCase(tx, id);
    if (!current.newsAt) throw new Refusal('conflict', 'No news on this case is waiting for review');
    requireVersion(current, version, 'More arrived after you opened this case. Read it first.');

    await tx
      .updateTable('complianceCases')
      .set({ newsAt: null, version: current.version + 1 })
      .where('id', '=', id)
      .execute();
    await auditCase(context, tx, actor, { action: 'case.acknowledge', targetId: id, reason });
    return readCase(tx, id);
  });
}
