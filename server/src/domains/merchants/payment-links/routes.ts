import { paymentLinkEndpoints } from '@payments-admin/contract';
import { fetchPage } from '../../../core/db/paging';
import { serve } from '../../../core/http/serve';
import { MERCHANT } from '../routes';
import { recordPaymentLink, tryToCompleteLink } from './links';

export const paymentLinkRoutes = serve(
  paymentLinkEndpoints,
  {
    list: ({ db, params, query }) =>
      fetchPage(
        db.selectFrom('paymentLinks').selectAll().where('merchantId', '=', params.id),
        { list: 'payment-links', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
        query,
      ),
    send: {
      record: ({ context, actor, params, body }) => recordPaymentLink(context, actor, params.id, body),
      finish: tryToCompleteLink,
    },
  },
  { about: MERCHANT },
);
