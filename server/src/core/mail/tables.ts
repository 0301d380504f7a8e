import type { MailStatus, MerchantMail } from '@payments-admin/contract';
import type { Generated } from 'kysely';
import type { Time } from '../db/columns';

declare module '../db/tables' {
  interface Tables {
    mails: Omit<MerchantMail, 'status' | 'createdAt'> & {
      sequence: Generated<number>;
      addressee: string;
      status: Generated<MailStatus>;
      /** Set before the mail leaves, so that a crash cannot lead to a second copy. */
      handedOver: Generated<boolean>;
      createdAt: Time;
    };
  }
}
