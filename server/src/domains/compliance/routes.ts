import { caseEndpoints } from '@payments-admin/contract';
import { serve } from '../../core/http/serve';
import { countOpenByKind, listCases, readCase, readDocument } from './cases';
import { acknowledgeNews, decideCase } from './decide';

export const complianceRoutes = serve(
  caseEndpoints,
  {
    list: ({ db, query }) => listCases(db, query),
    countOpen: ({ db }) => countOpenByKind(db),
    read: ({ db, params }) => readCase(db, params.id),
    async readDocument({ db, params, query, reply }) {
      const { contentType, bytes } = await readDocument(db, params.id, params.documentId, query.sha256);
      // The bytes may not be what they claim, so a browser must neither guess their type nor run them.
      return reply
        .type(contentType)
        .header('x-content-type-options', 'nosniff')
        .header('content-security-policy', "sandbox; default-src 'none'")
        .send(bytes);
    },
    decide: ({ context, actor, params, body }) => decideCase(context, actor, params.id, body),
    acknowledgeNews: ({ context, actor, params, body }) => acknowledgeNews(context, actor, params.id, body),
  },
  { about: { table: 'complianceCases', thing: 'case' } },
);
