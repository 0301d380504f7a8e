import {
  deviceEndpoints,
  fundraiserEndpoints,
  installationEndpoints,
  productEndpoints,
  releaseEndpoints,
  technicianEndpoints,
} from '@payments-admin/contract';
import { callsTo } from '../calls';

export const productsApi = callsTo(productEndpoints);
export const devicesApi = callsTo(deviceEndpoints);
export const installationsApi = callsTo(installationEndpoints);
export const techniciansApi = callsTo(technicianEndpoints);
export const fundraisersApi = callsTo(fundraiserEndpoints);
export const releasesApi = callsTo(releaseEndpoints);
