import { actionEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const actionsApi = callsTo(actionEndpoints);
