import { caseEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const casesApi = callsTo(caseEndpoints);
