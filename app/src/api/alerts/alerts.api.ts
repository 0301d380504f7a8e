import { alertEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const alertsApi = callsTo(alertEndpoints);
