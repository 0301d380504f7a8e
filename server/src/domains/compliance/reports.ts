// What the platform's record makes of a case. No I/O.
import { type CaseDocument, filesOf, type LaterArrival, RiskTier } from '@payments-admin/contract';
import type { Row } from '../../core/db/tables';

type CaseRow = Row<'complianceCases'>;
type Subject = Pick<CaseRow, 'id' | 'merchantId' | 'kind' | 'riskTier' | 'score' | 'submittedAt'>;
type Decision = Pick<CaseRow, 'status' | 'decisionReason' | 'decidedBy' | 'decidedAt'>;

type CaseReport = Subject &
  Decision & { reasons?: string[] | null; documents?: CaseDocument[]; updatedAt: string };

export type ReportedCase = Subject &
  Decision &
  Pick<CaseRow, 'reasons' | 'documents' | 'later' | 'newsAt'> & { updatedAt: string };

const arrived = <Type extends LaterArrival['type']>({ later }: Pick<CaseRow, 'later'>, type: Type) =>
  later.filter((arrival): arrival is Extract<LaterArrival, { type: Type }> => arrival.type === type);

type FindArrivals = (report: CaseReport, decided: CaseRow) => LaterArrival[];

const newDocuments: FindArrivals = ({ documents = [], updatedAt: at }, decided) => {
  const latest = new Map(filesOf(decided).map(({ id, sha256 }) => [id, sha256]));
  return documents
    .filter(({ id, sha256 }) => latest.get(id) !== sha256)
    .map((document) => {
      const replaces = latest.has(document.id);
      return { type: 'document', at, document, replaces, isWorse: replaces };
    });
};

const newReasons: FindArrivals = ({ reasons, updatedAt: at }, decided) => {
  const known = new Set([...decided.reasons, ...arrived(decided, 'reason').map(({ reason }) => reason)]);
  return [...new Set(reasons)]
    .filter((reason) => !known.has(reason))
    .map((reason) => ({ type: 'reason', at, reason, isWorse: true }));
};

const newRisk: FindArrivals = ({ riskTier, score, updatedAt: at }, decided) => {
  const known = [decided, ...arrived(decided, 'risk')];
  const last = known.at(-1);
  if (last?.riskTier === riskTier && last.score === score) return [];
  const level = (tier: RiskTier): number => RiskTier.options.indexOf(tier);
  const isWorse =
    known.every((risk) => score > risk.score) ||
    known.every((risk) => level(riskTier) > level(risk.riskTier));
  return [{ type: 'risk', at, riskTier, score, isWorse }];
};

const newSubject: FindArrivals = ({ merchantId, kind, updatedAt: at }, decided) => {
  const last = arrived(decided, 'subject').at(-1) ?? decided;
  if (last.merchantId === merchantId && last.kind === kind) return [];
  return [{ type: 'subject', at, merchantId, kind, isWorse: true }];
};

const newVerdict: FindArrivals = ({ status, decisionReason, decidedBy, updatedAt: at }, decided) => {
  const last = arrived(decided, 'verdict').at(-1) ?? decided;
  if (status === 'open' || status === last.status) return [];
  return [
    { type: 'verdict', at, status, reason: decisionReason, by: decidedBy, isWorse: status === 'rejected' },
  ];
};

/** A platform may score a case again every day, so only its peaks and its latest score are kept. */
function withoutPassingScores(later: LaterArrival[]): LaterArrival[] {
  const latest = later.findLast(({ type }) => type === 'risk');
  return later.filter((arrival) => arrival.type !== 'risk' || arrival.isWorse || arrival === latest);
}

/** No case reopens, and an officer's decision stands. The platform may complete or change its own. */
function decisionAfter(report: CaseReport, decided: CaseRow): Decision {
  const { status, decisionReason, decidedBy, decidedAt } =
    decided.decidedHere || report.status === 'open' ? decided : report;
  if (status !== decided.status)
    return { status, decisionReason, decidedBy, decidedAt: decidedAt ?? report.updatedAt };
  return {
    status,
    decisionReason: decisionReason ?? decided.decisionReason,
    decidedBy: decidedBy ?? decided.decidedBy,
    decidedAt: decidedAt ?? decided.decidedAt,
  };
}

function decidedAfter(report: CaseReport, decided: CaseRow): ReportedCase {
  const { id, merchantId, kind, riskTier, score, submittedAt, reasons, documents } = decided;
  const evidence = { id, merchantId, kind, riskTier, score, submittedAt, reasons, documents };
  const arrivals = [newVerdict, newReasons, newRisk, newSubject, newDocuments].flatMap((find) =>
    find(report, decided),
  );
  return {
    ...evidence,
    ...decisionAfter(report, decided),
    later: withoutPassingScores([...decided.later, ...arrivals]),
    newsAt: decided.newsAt ?? (arrivals.some(({ isWorse }) => isWorse) ? report.updatedAt : null),
    updatedAt: report.updatedAt,
  };
}

export function caseAfterReport(report: CaseReport, current: CaseRow | undefined): ReportedCase {
  if (current && current.status !== 'open') return decidedAfter(report, current);
  // Without a time, a rejection of a case that was just open could pass for an old one.
  const isNewlyDecided = current && report.status !== 'open';
  return {
    ...report,
    decidedAt: report.decidedAt ?? (isNewlyDecided ? report.updatedAt : null),
    ...(report.status === 'open' && { decisionReason: null, decidedBy: null, decidedAt: null }),
    reasons: report.reasons ?? current?.reasons ?? [],
    documents: report.documents ?? current?.documents ?? [],
    later: [],
    newsAt: null,
  };
}
