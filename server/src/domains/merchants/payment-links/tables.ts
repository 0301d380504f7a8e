import type { PaymentLink } from '@payments-admin/contract';
import type { Time } from '../../../core/db/columns';

export interface PaymentLinkTables {
  paymentLinks: Omit<PaymentLink, 'createdAt'> & { createdAt: Time };
}
