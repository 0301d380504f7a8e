import { sessionEndpoints, signInEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const sessionApi = callsTo(sessionEndpoints);
export const signInApi = callsTo(signInEndpoints);
