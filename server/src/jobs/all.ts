import { deliverMail } from '../mail/outbox';
import { chasePaymentLink } from '../payment-links/links';
import { chaseRefund } from '../payments/refund-outcomes';
import { deliverCommand } from '../platform/commands';
import type { Job } from './queue';

export const JOBS: Job[] = [chasePaymentLink, chaseRefund, deliverCommand, deliverMail];
