import type { Domain } from '../../core/domain';
import { countHighRiskAml, countOtherOpenCases } from './cases';
import { caseResource } from './ingest';
import { complianceRoutes } from './routes';
import { serveDocumentViewer } from './viewer';

export const compliance: Domain = {
  routes: [complianceRoutes],
  resources: [caseResource],
  queues: {
    aml_high_risk: ({ db }) => countHighRiskAml(db),
    compliance: ({ db }) => countOtherOpenCases(db),
  },
  pages: [serveDocumentViewer],
};
