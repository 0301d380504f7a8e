import type { CaseDocument } from '@payments-admin/contract';
import { MenuRow, StatusPill } from '@/components';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { describeDocument, iconOf } from './describe';

export function useOpenDocument(caseId: string): (document: CaseDocument) => void {
  const { open } = useLinks();
  return ({ id, sha256 }) => open('CaseDocument', { id: caseId, documentId: id, sha256 });
}

interface DocumentRowProps {
  caseId: string;
  document: CaseDocument;
  /** A word that draws the eye, such as "Replaced". */
  mark?: string;
  /** When it came, where that matters. */
  date?: string;
}

export function DocumentRow({ caseId, document, mark, date }: DocumentRowProps) {
  const openDocument = useOpenDocument(caseId);
  return (
    <MenuRow
      icon={iconOf(document)}
      title={document.name}
      hint={dotted(date, describeDocument(document))}
      trailing={mark ? <StatusPill tone="warning" label={mark} /> : undefined}
      onPress={() => openDocument(document)}
    />
  );
}
