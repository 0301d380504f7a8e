import type { AssignRequest, CaseDetail, Officer, Page } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { requireVersion } from '../../core/db/edits';
import { wholeList } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { transact } from '../../core/db/transact';
import { invalidField, Refusal } from '../../core/refusal';
import { readCase } from './cases';
import { auditCase, lockCase, requireOpen } from './changes';

const selectOfficers = (db: Db) =>
  db
    .selectFrom('admins')
    .select(['id', 'name'])
    .where(sql<boolean>`enabled and 'compliance' = any(permissions)`);

export const listOfficers = async (db: Db): Promise<Page<Officer>> =>
  wholeList(await selectOfficers(db).orderBy('name').execute());

/** The lock makes a withdrawal of their permission wait, and then let this case go with their others. */
const lockOfficer = (db: Db, id: string): Promise<Officer> =>
  selectOfficers(db)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirstOrThrow(() =>
      invalidField('adminId', 'Only an enabled admin with the compliance permission can hold a case'),
    );

export function assignCase(
  context: Context,
  actor: Officer,
  id: string,
  { adminId, version }: AssignRequest,
): Promise<CaseDetail> {
  return transact(context.db, async (tx) => {
    const officer = adminId === null ? null : await lockOfficer(tx, adminId);
    const current = await lockCase(tx, id);
    requireOpen(current);
    if (current.assigneeId === adminId) return current;

    const isColleagues = current.assigneeId !== null && current.assigneeId !== actor.id;
    const whoHolds = isColleagues ? `${current.assigneeName} holds this case` : undefined;
    requireVersion(current, version, whoHolds);
    // Taking a case from a colleague needs the version, which shows that the taker knew who held it.
    if (whoHolds && adminId === actor.id && version === undefined) throw new Refusal('conflict', whoHolds);

    await tx
      .updateTable('complianceCases')
      .set({ assigneeId: adminId, version: current.version + 1 })
      .where('id', '=', id)
      .execute();
    const changes = { assignee: { before: current.assigneeName, after: officer?.name ?? null } };
    await auditCase(context, tx, actor, { action: 'case.assign', targetId: id, changes });
    return readCase(tx, id);
  });
}
