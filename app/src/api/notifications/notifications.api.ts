import { notificationEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const notificationsApi = callsTo(notificationEndpoints);
