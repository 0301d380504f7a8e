import { paymentLinkEndpoints } from '@payments-admin/contract';
import { fetchPage } from '../../../core/db/paging';
import { serve } from '../../../core/http/serve';
import { notFound } from '../../../core/refusal';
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
    read: ({ db, params }) =>
      db
        .selectFrom('paymentLinks')
        .leftJoin('mails', 'mails.id', 'mailId')
        .selectAll('paymentLinks')
        .select('mails.status as mailStatus')
        .where('paymentLinks.id', '=', params.id)
        .executeTakeFirstOrThrow(() => notFound('payment link')),
    send: {
      record: ({ context, actor, params, body }) => recordPaymentLink(context, actor, params.id, body),
      finish: tryToCompleteLink,
    },
  },
  { about: MERCHANT },
);
