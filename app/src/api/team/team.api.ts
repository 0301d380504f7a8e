import { adminEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const adminsApi = callsTo(adminEndpoints);
