import { IdParams, pageOf, PageQuery, PaymentLink, PaymentLinkRequest } from '@payments-admin/contract';
import { fetchPage } from '../../../core/db/paging';
import type { Routes } from '../../../core/http/routing';
import { partOfMerchant } from '../routes';
import { sendPaymentLink } from './links';

export const paymentLinkRoutes: Routes = (api, context) => {
  const options = partOfMerchant(context.db);

  api.post(
    '/merchants/:id/payment-links',
    { ...options, schema: { params: IdParams, body: PaymentLinkRequest, response: { 200: PaymentLink } } },
    ({ actor, params, body }) => sendPaymentLink(context, actor, params.id, body),
  );

  api.get(
    '/merchants/:id/payment-links',
    {
      ...options,
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(PaymentLink) } },
    },
    ({ params, query }) =>
      fetchPage(
        context.db.selectFrom('paymentLinks').selectAll().where('merchantId', '=', params.id),
        { list: 'payment-links', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
        query,
      ),
  );
};
