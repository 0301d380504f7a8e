import { caseEndpoints, caseNoteEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const casesApi = callsTo(caseEndpoints);
export const caseNotesApi = callsTo(caseNoteEndpoints);
