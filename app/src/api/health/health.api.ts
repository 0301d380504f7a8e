import { healthEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const healthApi = callsTo(healthEndpoints);
