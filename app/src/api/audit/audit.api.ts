import { auditEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const auditApi = callsTo(auditEndpoints);
