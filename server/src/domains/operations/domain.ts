import type { Domain } from '../../core/domain';
import { deviceResource } from './devices/ingest';
import { deviceRoutes } from './devices/routes';
import { countPendingFundraisers, fundraisingResource, fundraisingRoutes } from './fundraising';
import { installationRoutes } from './installations';
import { productResource, productRoutes } from './products';
import { releaseRoutes } from './releases';
import { technicianRoutes } from './technicians';

export const operations: Domain = {
  routes: [
    deviceRoutes,
    fundraisingRoutes,
    installationRoutes,
    productRoutes,
    releaseRoutes,
    technicianRoutes,
  ],
  resources: [deviceResource, fundraisingResource, productResource],
  queues: { fundraising: countPendingFundraisers },
};
