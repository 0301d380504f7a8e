import {
  type AdminUser,
  type CaseDetail,
  type CaseQuery,
  type ComplianceCase,
  type Page,
  RecordId,
} from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../core/context';
import { countRows, isAnyOf, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { notFound } from '../../core/refusal';
import { selectMerchants } from '../merchants/read';
import { matchingMerchantIds } from '../merchants/search/matching-merchants';

const OTHER_CASES_SHOWN = 50;

// Names are subqueries, since joins take longer to plan than a page takes to read.
const selectCases = (db: Db) =>
  db
    .selectFrom('complianceCases as cases')
    .select([
      'id',
      'merchantId',
      'kind',
      'riskTier',
      'score',
      'status',
      'submittedAt',
      'decisionReason',
      'decidedBy',
      'decidedAt',
      'assigneeId',
      'newsAt',
      'version',
      sql<string>`(select trading_name from merchants where id = merchant_id)`.as('merchantName'),
      sql<string | null>`(select name from admins where id = assignee_id)`.as('assigneeName'),
      sql<string | null>`coalesce((select name from admins where id = decided_by), decided_by)`.as(
        'decidedByName',
      ),
    ]);

/** A case's ID finds that case, and those of a merchant with the same ID. Any other text is merchant search. */
async function isFoundBy(context: Context, officer: AdminUser, q: string): Promise<Expression<boolean>> {
  // An ID that is pasted from a message brings its quotes or full stop.
  const ids = [q, q.replace(/^\p{P}+|\p{P}+$/gu, '')].filter((text) => RecordId.safeParse(text).success);
  const hasId = sql<boolean>`lower(id) = any(${ids.map((id) => id.toLowerCase())})`;
  const isCaseId =
    ids.length > 0 && (await countRows(context.db.selectFrom('complianceCases').where(hasId))) > 0;
  return isCaseId
    ? sql`(${hasId} or merchant_id = any(${ids}))`
    : isAnyOf('merchantId', await matchingMerchantIds(context, officer, q));
}

/** Open cases by tier, score and age, then decided ones, newest first. */
export async function listCases(
  context: Context,
  officer: AdminUser,
  query: CaseQuery,
): Promise<Page<ComplianceCase>> {
  const { kind, merchantId, news, assignee, q } = query;
  const status = query.status ?? (news || q ? undefined : ['open']);

  let found = selectCases(context.db).where(matching({ kind, merchantId, status }));
  // Lets the index skip the open cases.
  if (status && !status.includes('open')) found = found.where('queueRank', '>', 0);
  if (news) found = found.where('newsAt', 'is not', null);
  if (assignee === 'none') found = found.where('assigneeId', 'is', null);
  else if (assignee) found = found.where('assigneeId', '=', assignee === 'me' ? officer.id : assignee);
  if (q) found = found.where(await isFoundBy(context, officer, q));

  const by = { queueRank: 'bigint', submittedAt: 'timestamptz', id: 'text' } as const;
  return fetchPage(found, { list: 'case-queue', direction: 'asc', by }, query);
}

export async function readCase(db: Db, id: string): Promise<CaseDetail> {
  const found = await selectCases(db)
    .select(['reasons', 'documents', 'later'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('case'));
  const merchant = await selectMerchants(db)
    .where('merchants.id', '=', found.merchantId)
    .executeTakeFirstOrThrow();
  const otherCases = await selectCases(db)
    .where('merchantId', '=', found.merchantId)
    .where('id', '<>', id)
    .orderBy('submittedAt', 'desc')
    .limit(OTHER_CASES_SHOWN)
    .execute();
  return { ...found, merchant, otherCases };
}
