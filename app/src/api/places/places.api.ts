import { placeEndpoints } from '@payments-admin/contract';
import { callsTo } from '../calls';

export const placesApi = callsTo(placeEndpoints);
