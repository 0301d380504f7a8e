import { createHash } from 'node:crypto';
import { formatOf, optionalCode, optionalText, RecordId, UNKNOWN_TYPE } from '@payments-admin/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../../core/db/tables';

const ContentType = optionalCode(255).transform((sent) => {
  const type = sent?.replace(/;.*/s, '').trim().toLowerCase() || UNKNOWN_TYPE;
  return formatOf(type)?.types[0] ?? type;
});

export const DocumentRecord = z
  .object({
    id: RecordId,
    name: optionalText(1000),
    contentType: ContentType,
    // Encoders often wrap their lines, and browsers give a data URL.
    contentBase64: z
      .string()
      .overwrite((text) => text.replace(/^data:[^,]*;base64,|\s+/g, ''))
      .refine((text) => !/[^\w+/=-]/.test(text), 'Must be base64'),
  })
  .transform(({ contentBase64, ...document }) => {
    const bytes = Buffer.from(contentBase64, 'base64');
    return {
      ...document,
      name: document.name ?? document.id,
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
