import {
  ACCESS,
  type CaseDetail,
  type CaseDocument,
  type DocumentQuery,
  findDocument,
} from '@payments-admin/contract';
import { recordRead } from '../../../core/audit/reads';
import type { Context } from '../../../core/context';
import { matching } from '../../../core/db/expressions';
import type { Db } from '../../../core/db/tables';
import { notFound } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';

const VIEW = 'document.view';

/** Gives a document's bytes, and records who asked for them. */
export async function openDocument(
  context: Context,
  officer: Actor,
  { id: caseId, documentId, sha256 }: DocumentQuery & { id: string; documentId: string },
): Promise<CaseDocument & { bytes: Buffer }> {
  const { db } = context;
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
  await recordRead(context, officer, {
    action: VIEW,
    targetType: 'case',
    targetId: caseId,
    audience: ACCESS.compliance,
    details: { documentId, name: document.name, sha256: document.sha256 },
  });
  return { ...document, bytes };
}

/** The log remembers what an officer has read for longer than their device does. */
export async function replacedUnopened(
  db: Db,
  officer: Actor,
  { id, documents }: CaseDetail,
): Promise<string[]> {
  const views = await db
    .selectFrom('auditEntries')
    .select('details')
    .where(matching({ targetId: id, action: VIEW, adminId: officer.id }))
    .execute();
  return documents.flatMap((document) => {
    const opened = views.flatMap(({ details }) =>
      details?.documentId === document.id ? [details.sha256] : [],
    );
    return opened.length > 0 && !opened.includes(document.sha256) ? document.id : [];
  });
}
