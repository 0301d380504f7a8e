import type { Domain } from '../../core/domain';
import { auditRoutes } from './routes';

export const audit: Domain = { routes: [auditRoutes] };
