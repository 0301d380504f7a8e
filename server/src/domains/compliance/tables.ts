import type { CaseDocument, ComplianceCase, LaterArrival } from '@payments-admin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Editable, Json } from '../../core/db/columns';

declare module '../../core/db/tables' {
  interface Tables {
    complianceCases: Editable &
      Omit<ComplianceCase, 'merchantName' | 'decidedByName' | 'version'> & {
        queueRank: GeneratedAlways<number>;
        reasons: Json<string[]>;
        documents: Json<CaseDocument[]>;
        later: Json<LaterArrival[]>;
        decidedHere: Generated<boolean>;
      };
    documentContents: { sha256: string; bytes: Buffer };
  }
}
