import { z } from 'zod';

export interface DocumentFormat {
  name: string;
  /** Not every web view draws it, so the server does. */
  isConverted: boolean;
  /** The proper type, then the others that it is sent under. */
  types: [string, ...string[]];
}

const FORMATS: DocumentFormat[] = [
  { name: 'PDF', isConverted: false, types: ['application/pdf', 'application/x-pdf'] },
  { name: 'PNG', isConverted: false, types: ['image/png', 'image/x-png'] },
  { name: 'JPEG', isConverted: false, types: ['image/jpeg', 'image/jpg', 'image/pjpeg'] },
  {
    name: 'HEIC',
    isConverted: true,
    types: ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'],
  },
  { name: 'TIFF', isConverted: true, types: ['image/tiff', 'image/tif', 'image/x-tiff'] },
  { name: 'WebP', isConverted: true, types: ['image/webp'] },
];

/** Undefined for a type that cannot be shown. */
export const formatOf = (contentType: string): DocumentFormat | undefined =>
  FORMATS.find(({ types }) => types.includes(contentType));

export const UNKNOWN_TYPE = 'application/octet-stream';

/** Its bytes are at `GET /compliance/:id/documents/:documentId`. */
export const CaseDocument = z.object({
  id: z.string(),
  name: z.string(),
  contentType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
});
export type CaseDocument = z.infer<typeof CaseDocument>;

/** Picks one file of those that the platform has sent under a document's id. */
export const DocumentQuery = z.object({ sha256: z.hash('sha256').optional() });
export type DocumentQuery = z.infer<typeof DocumentQuery>;

/** A converted document: each page as a JPEG in base64, or why there are none. */
export const DocumentPages = z.object({
  pages: z.array(z.string()),
  problem: z.enum(['unreadable', 'too_large', 'unfinished']).nullable(),
});
export type DocumentPages = z.infer<typeof DocumentPages>;

/** What the viewer draws: a file's bytes, or the pages that the server made of it. */
export type ViewerContent = { base64: string } | Pick<DocumentPages, 'pages'>;

/** The page that draws a document. It says `ready`, is sent `name`, `contentType` and the content as JSON, and answers. */
export const VIEWER_PATH = '/document-viewer/';

export const ViewerOutcome = z.enum(['shown', 'unreadable', 'locked', 'unavailable']);
export type ViewerOutcome = z.infer<typeof ViewerOutcome>;
