import { read, write } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { notesAt } from '../core/notes';
import { ACCESS } from '../core/permissions';
import { AssignRequest, Officer } from './assignment';
import {
  AcknowledgeRequest,
  CaseDetail,
  CaseQuery,
  ComplianceCase,
  DecisionRequest,
  OpenCaseCounts,
} from './cases';
import { DocumentPages, DocumentQuery } from './documents';

const access = ACCESS.compliance;
const topics = ['cases', 'merchants'] as const;
const DOCUMENT = { access, query: DocumentQuery, topics: [] };

export const caseEndpoints = {
  list: read('/compliance', { access, query: CaseQuery, reply: pageOf(ComplianceCase), topics }),
  countOpen: read('/compliance-counts', { access, reply: OpenCaseCounts, topics: ['cases'] }),
  read: read('/compliance/:id', { access, reply: CaseDetail, topics }),
  readDocument: read('/compliance/:id/documents/:documentId', { ...DOCUMENT, reply: 'file' }),
  readDocumentPages: read('/compliance/:id/documents/:documentId/pages', {
    ...DOCUMENT,
    reply: DocumentPages,
  }),
  listOfficers: read('/compliance-officers', { access, reply: pageOf(Officer), topics: ['cases', 'clock'] }),
  assign: write('POST', '/compliance/:id/assign', { access, body: AssignRequest, reply: CaseDetail }),
  decide: write('POST', '/compliance/:id/decision', { access, body: DecisionRequest, reply: CaseDetail }),
  acknowledgeNews: write('POST', '/compliance/:id/acknowledge', {
    access,
    body: AcknowledgeRequest,
    reply: CaseDetail,
  }),
};

export const caseNoteEndpoints = notesAt('/compliance/:id/notes', access, 'cases');
