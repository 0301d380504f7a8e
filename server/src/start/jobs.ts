import { deliverMail } from '../core/mail/outbox';
import { chasePaymentLink } from '../domains/merchants/payment-links/links';
import { chaseRefund } from '../domains/payments/refund-outcomes';
import { deliverCommand } from '../core/platform/commands';
import type { Job } from '../core/jobs/queue';

export const JOBS: Job[] = [chasePaymentLink, chaseRefund, deliverCommand, deliverMail];
