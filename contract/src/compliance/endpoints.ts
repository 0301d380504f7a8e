import { read, write } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { ACCESS } from '../core/permissions';
import {
  AcknowledgeRequest,
  CaseDetail,
  CaseQuery,
  ComplianceCase,
  DecisionRequest,
  OpenCaseCounts,
} from './cases';
import { DocumentQuery } from './documents';

const access = ACCESS.compliance;
const topics = ['cases', 'merchants'] as const;

export const caseEndpoints = {
  list: read('/compliance', { access, query: CaseQuery, reply: pageOf(ComplianceCase), topics }),
  countOpen: read('/compliance-counts', { access, reply: OpenCaseCounts, topics: ['cases'] }),
  read: read('/compliance/:id', { access, reply: CaseDetail, topics }),
  readDocument: read('/compliance/:id/documents/:documentId', {
    access,
    query: DocumentQuery,
    reply: 'file',
    topics: [],
  }),
  decide: write('POST', '/compliance/:id/decision', { access, body: DecisionRequest, reply: CaseDetail }),
  acknowledgeNews: write('POST', '/compliance/:id/acknowledge', {
    access,
    body: AcknowledgeRequest,
    reply: CaseDetail,
  }),
};
