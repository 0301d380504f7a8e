import {
  ACCESS,
  CaseDetail,
  CaseQuery,
  ComplianceCase,
  DecisionRequest,
  IdParams,
  OpenCaseCounts,
  pageOf,
  RecordId,
} from '@payments-admin/contract';
import { recordExists, type Routes } from '../../core/http/routing';
import { countOpenByKind, listCases, readCase, readDocument } from './cases';
import { decideCase } from './decide';

export const complianceRoutes: Routes = (api, context) => {
  const { db } = context;
  const config = { access: ACCESS.compliance };
  const oneCase = { params: IdParams, response: { 200: CaseDetail } };

  api.get(
    '/compliance',
    { config, schema: { querystring: CaseQuery, response: { 200: pageOf(ComplianceCase) } } },
    ({ query }) => listCases(db, query),
  );

  api.get('/compliance-counts', { config, schema: { response: { 200: OpenCaseCounts } } }, () =>
    countOpenByKind(db),
  );

  api.get('/compliance/:id', { config, schema: oneCase }, ({ params }) => readCase(db, params.id));

  api.get(
    '/compliance/:id/documents/:documentId',
    { config, schema: { params: IdParams.extend({ documentId: RecordId }) } },
    async ({ params }, reply) => {
      const { contentType, bytes } = await readDocument(db, params.id, params.documentId);
      // The bytes may not be what they claim, so a browser must neither guess their type nor run them.
      return reply
        .type(contentType)
        .header('x-content-type-options', 'nosniff')
        .header('content-security-policy', "sandbox; default-src 'none'")
        .send(bytes);
    },
  );

  api.post(
    '/compliance/:id/decision',
    {
      config,
      preValidation: recordExists(db, 'complianceCases', 'case'),
      schema: { ...oneCase, body: DecisionRequest },
    },
    ({ actor, params, body }) => decideCase(context, actor, params.id, body),
  );
};
