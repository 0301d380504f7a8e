import { type CaseDocument, type DocumentPages, formatOf } from '@payments-admin/contract';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { FILE_TIMEOUT_MS } from '@/api/calls';
import { casesApi } from '@/api/compliance/compliance.api';
import { keyOf } from '@/services/query-cache';

type Content = DocumentPages | { base64: string; problem?: undefined };

/** A document's bytes, or the pages that the server makes of it. In base64, as a web view takes only text. */
export function useDocument(id: string, { id: documentId, sha256, contentType }: CaseDocument) {
  const file = { id, documentId, sha256 };
  return useQuery({
    queryKey: [...keyOf(casesApi.readDocument, file), contentType],
    async queryFn({ signal }): Promise<Content> {
      if (formatOf(contentType)?.isConverted)
        return casesApi.readDocumentPages(file, { signal, timeout: FILE_TIMEOUT_MS });
      const { content } = await casesApi.readDocument(file, { signal });
      return { base64: fromByteArray(new Uint8Array(content)) };
    },
    // A file never changes, and is dropped when the viewer closes.
    staleTime: Infinity,
    gcTime: 0,
  });
}
