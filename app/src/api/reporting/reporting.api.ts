import { insightEndpoints, reportEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const reportsApi = callsTo(reportEndpoints);
export const insightsApi = callsTo(insightEndpoints);
