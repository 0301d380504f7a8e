import { createHash } from 'node:crypto';
import {
  ACCESS,
  type CaseDocument,
  type DocumentQuery,
  findDocument,
  formatOf,
  optionalCode,
  RecordId,
  requiredText,
  UNKNOWN_TYPE,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { recordRead } from '../../../core/audit/reads';
import type { Context } from '../../../core/context';
import type { Tx } from '../../../core/db/tables';
import { notFound } from '../../../core/refusal';
import type { Actor } from '../../../core/sessions/sessions';

const ContentType = optionalCode(255).transform((sent) => {
  const type = sent?.replace(/;.*/s, '').trim().toLowerCase() || UNKNOWN_TYPE;
  return formatOf(type)?.types[0] ?? type;
});

export const DocumentRecord = z
  .object({
    id: RecordId,
    name: requiredText(200),
    contentType: ContentType,
    // Encoders often wrap their lines.
    contentBase64: z
      .string()
      .overwrite((text) => text.replace(/\s+/g, ''))
      .refine((text) => !/[^\w+/=-]/.test(text), 'Must be base64'),
  })
  .transform(({ contentBase64, ...document }) => {
    const bytes = Buffer.from(contentBase64, 'base64');
    return {
      ...document,
      bytes,
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
  });

export async function storeContents(tx: Tx, documents: { sha256: string; bytes: Buffer }[]): Promise<void> {
  if (documents.length === 0) return;
  await sql`
    insert into document_contents (sha256, bytes)
    select * from unnest(${documents.map(({ sha256 }) => sha256)}::text[], ${documents.map(({ bytes }) => bytes)}::bytea[])
    order by 1 on conflict do nothing`.execute(tx);
}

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
    action: 'document.view',
    targetType: 'case',
    targetId: caseId,
    audience: ACCESS.compliance,
    details: { documentId, name: document.name, sha256: document.sha256 },
  });
  return { ...document, bytes };
}
