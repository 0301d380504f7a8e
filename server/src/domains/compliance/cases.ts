import {
  type CaseDetail,
  type CaseDocument,
  CaseKind,
  type CaseQuery,
  type ComplianceCase,
  findDocument,
  type OpenCaseCounts,
  type Page,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { countAll, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db } from '../../core/db/tables';
import { selectMerchants } from '../merchants/read';
import { notFound } from '../../core/refusal';

const OTHER_CASES_SHOWN = 50;

const selectCases = (db: Db) =>
  db
    .selectFrom('complianceCases as cases')
    .innerJoin('merchants', 'merchants.id', 'cases.merchantId')
    .leftJoin('admins', 'admins.id', 'cases.decidedBy')
    .selectAll('cases')
    .select([
      'merchants.tradingName as merchantName',
      sql<string | null>`coalesce(admins.name, decided_by)`.as('decidedByName'),
    ]);

export function listCases(db: Db, query: CaseQuery): Promise<Page<ComplianceCase>> {
  const status = query.status ?? (query.news ? undefined : 'open');
  const found = selectCases(db)
    .where(matching({ kind: query.kind, 'cases.status': status }))
    .$if(query.news !== undefined, (cases) => cases.where('newsAt', 'is not', null));
  const by = { queueRank: 'bigint', submittedAt: 'timestamptz', 'cases.id': 'text' } as const;
  return fetchPage(found, { list: 'cases', direction: 'asc', by }, query);
}

export async function readCase(db: Db, id: string): Promise<CaseDetail> {
  const found = await selectCases(db).where('cases.id', '=', id).executeTakeFirst();
  if (!found) throw notFound('case');
  const merchant = await selectMerchants(db)
    .where('merchants.id', '=', found.merchantId)
    .executeTakeFirstOrThrow();
  const otherCases = await selectCases(db)
    .where('merchantId', '=', found.merchantId)
    .where('cases.id', '<>', id)
    .orderBy('submittedAt', 'desc')
    .limit(OTHER_CASES_SHOWN)
    .execute();
  return { ...found, merchant, otherCases };
}

export async function readDocument(
  db: Db,
  caseId: string,
  documentId: string,
  sha256?: string,
): Promise<CaseDocument & { bytes: Buffer }> {
  const found = await db
    .selectFrom('complianceCases')
    .select(['documents', 'later'])
    .where('id', '=', caseId)
    .executeTakeFirst();
  const document = found && findDocument(found, documentId, sha256);
  if (!document) throw notFound('document');
  const { bytes } = await db
    .selectFrom('documentContents')
    .select('bytes')
    .where('sha256', '=', document.sha256)
    .executeTakeFirstOrThrow();
  return { ...document, bytes };
}

const openCases = (db: Db) => db.selectFrom('complianceCases').where('status', '=', 'open');

export async function countOpenByKind(db: Db): Promise<OpenCaseCounts> {
  const rows = await openCases(db).select(['kind', countAll]).groupBy('kind').execute();
  const counts = CaseKind.options.map((kind) => [kind, rows.find((row) => row.kind === kind)?.count ?? 0]);
  return Object.fromEntries(counts);
}

const isHighRiskAml = sql<boolean>`(kind = 'aml' and risk_tier = 'high')`;

export const countHighRiskAml = (db: Db): Promise<number> => countRows(openCases(db).where(isHighRiskAml));

export const countOtherOpenCases = (db: Db): Promise<number> =>
  countRows(openCases(db).where(isHighRiskAml, '=', false));

export const countCasesWithNews = (db: Db): Promise<number> =>
  countRows(db.selectFrom('complianceCases').where('newsAt', 'is not', null));
