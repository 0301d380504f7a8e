import type { Domain } from '../../core/domain';
import { adminRoutes } from './routes';

export const team: Domain = { routes: [adminRoutes] };
