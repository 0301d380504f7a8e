import type { PaymentLink } from '@payments-admin/contract';
import type { Time } from '../../../core/db/columns';

declare module '../../../core/db/tables' {
  interface Tables {
    paymentLinks: Omit<PaymentLink, 'createdAt'> & { createdAt: Time };
  }
}
