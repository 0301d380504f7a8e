import { caseEndpoints, caseNoteEndpoints, formatOf, UNKNOWN_TYPE } from '@payments-admin/contract';
import { serve, type Subject } from '../../core/http/serve';
import { serveNotes } from '../../core/notes/notes';
import { assignCase, listOfficers } from './assignment';
import { listCases, readCase } from './cases';
import { countOpenByKind } from './counts';
import { acknowledgeNews, decideCase } from './decide';
import { pagesOf } from './documents/pages';
import { openDocument, replacedUnopened } from './documents/views';

const CASE: Subject = { table: 'complianceCases', thing: 'case' };

const caseRoutes = serve(
  caseEndpoints,
  {
    list: ({ context, actor, query }) => listCases(context, actor, query),
    countOpen: ({ db }) => countOpenByKind(db),
    async read({ db, actor, params }) {
      const found = await readCase(db, params.id);
      return { ...found, replacedUnopened: await replacedUnopened(db, actor, found) };
    },
    async readDocument({ context, actor, params, query, reply }) {
      const { contentType, bytes } = await openDocument(context, actor, { ...params, ...query });
      const servedAs = formatOf(contentType)
        ? { 'content-type': contentType }
        : { 'content-type': UNKNOWN_TYPE, 'content-disposition': 'attachment' };
      // The bytes may not be what they claim, so a browser must neither guess their type nor run them.
      return reply
        .headers(servedAs)
        .header('x-content-type-options', 'nosniff')
        .header('content-security-policy', "sandbox; default-src 'none'")
        .send(bytes);
    },
    readDocumentPages: async ({ context, actor, params, query }) =>
      pagesOf(await openDocument(context, actor, { ...params, ...query })),
    listOfficers: ({ db }) => listOfficers(db),
    assign: ({ context, actor, params, body }) => assignCase(context, actor, params.id, body),
    decide: ({ context, actor, params, body }) => decideCase(context, actor, params.id, body),
    acknowledgeNews: ({ context, actor, params, body }) => acknowledgeNews(context, actor, params.id, body),
  },
  { about: CASE },
);

export const complianceRoutes = [caseRoutes, serveNotes(caseNoteEndpoints, 'caseNotes', CASE)];
