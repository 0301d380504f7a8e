import { CaseKind, type OpenCaseCounts } from '@payments-admin/contract';
import { sql } from 'kysely';
import { countAll, countRows } from '../../core/db/expressions';
import type { Db } from '../../core/db/tables';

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
