import { read } from '../core/endpoint';
import { pageOf } from '../core/lists';
import { ACCESS } from '../core/permissions';
import { HealthCheck } from './checks';

export const healthEndpoints = {
  list: read('/health', {
    access: ACCESS.dashboard,
    reply: pageOf(HealthCheck),
    topics: ['alerts', 'clock'],
  }),
};
