import type { CaseDocument, ComplianceCase, LaterArrival } from '@payments-admin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Editable, Json } from '../../core/db/columns';
import type { NoteColumns } from '../../core/notes/notes';

declare module '../../core/db/tables' {
  interface Tables {
    complianceCases: Editable &
      Omit<ComplianceCase, 'merchantName' | 'decidedByName' | 'assigneeName' | 'version'> & {
        /** The version at which anything but its holder last changed. */
        evidenceVersion: GeneratedAlways<number>;
        /** Negative while it is open. */
        queueRank: GeneratedAlways<number>;
        reasons: Json<string[]>;
        documents: Json<CaseDocument[]>;
        later: Json<LaterArrival[]>;
        decidedHere: Generated<boolean>;
      };
    caseNotes: NoteColumns;
    documentContents: { sha256: string; bytes: Buffer };
  }
}
