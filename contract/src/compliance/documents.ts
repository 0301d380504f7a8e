import { z } from 'zod';

export const DocumentType = z.enum(['application/pdf', 'image/png', 'image/jpeg']);
export type DocumentType = z.infer<typeof DocumentType>;

/** Its bytes are at `GET /compliance/:id/documents/:documentId`. */
export const CaseDocument = z.object({
  id: z.string(),
  name: z.string(),
  contentType: DocumentType,
  sizeBytes: z.int(),
  sha256: z.string(),
});
export type CaseDocument = z.infer<typeof CaseDocument>;

/** Picks one file of those that the platform has sent under a document's id. */
export const DocumentQuery = z.object({ sha256: z.hash('sha256').optional() });
export type DocumentQuery = z.infer<typeof DocumentQuery>;

/** The page that draws a document. It says `ready`, is sent `{ name, contentType, base64 }` as JSON, and answers. */
export const VIEWER_PATH = '/document-viewer/';

export const ViewerOutcome = z.enum(['shown', 'unreadable', 'locked', 'unavailable']);
export type ViewerOutcome = z.infer<typeof ViewerOutcome>;
