import type { Domain } from '../../core/domain';
import { countCasesWithNews, countHighRiskAml, countOtherOpenCases } from './counts';
import { serveDocumentViewer } from './documents/viewer';
import { caseResource } from './ingest';
import { followUndatedKyc } from './kyc';
import { complianceRoutes } from './routes';

export const compliance: Domain = {
  routes: complianceRoutes,
  resources: [caseResource],
  chores: [{ name: 'undated KYC statuses', pauseMs: 3_600_000, run: followUndatedKyc }],
  queues: {
    aml_high_risk: ({ db }) => countHighRiskAml(db),
    case_news: ({ db }) => countCasesWithNews(db),
    compliance: ({ db }) => countOtherOpenCases(db),
  },
  pages: [serveDocumentViewer],
};
