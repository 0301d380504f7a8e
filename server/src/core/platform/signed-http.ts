import { COMMANDS } from '@payments-admin/contract';
import { type Platform, RefundAnswer } from './platform';
import { receiverAt } from './receiver';

/** Posts each command to one address. */
export function signedHttpPlatform(url: string, secret: string): Platform {
  const { tell, ask, check } = receiverAt(url, secret);
  return {
    async refund(refund) {
      const data = COMMANDS['refund.create'].data.parse(refund);
      return RefundAnswer.parse(await ask(refund.id, { type: 'refund.create', data }));
    },
    async createPaymentLink(link) {
      const { data, reply } = COMMANDS['payment_link.create'];
      return reply.parse(await ask(link.id, { type: 'payment_link.create', data: data.parse(link) })).url;
    },
    deliver: ({ id, type, data }) => tell(id, { type, data }),
    check,
  };
}
