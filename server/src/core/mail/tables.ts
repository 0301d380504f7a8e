import type { MailStatus, MerchantMail } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Time } from '../db/columns';

export interface MailTables {
  mails: Omit<MerchantMail, 'status' | 'createdAt'> & {
    sequence: Generated<number>;
    addressee: string;
    status: Generated<MailStatus>;
    createdAt: Time;
  };
}
