import { commandEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const commandsApi = callsTo(commandEndpoints);
