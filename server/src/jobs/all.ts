import { chaseRefund } from '../payments/refund-outcomes';
import { deliverCommand } from '../platform/commands';
import type { Job } from './queue';

export const JOBS: Job[] = [chaseRefund, deliverCommand];
