import { conversationEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const conversationsApi = callsTo(conversationEndpoints);
