import { IdParams, MerchantMail, pageOf, PageQuery } from '@payments-admin/contract';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import { partOfMerchant } from './routes';

export const mailRoutes: Routes = (api, { db }) => {
  api.get(
    '/merchants/:id/mails',
    {
      ...partOfMerchant(db),
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(MerchantMail) } },
    },
    ({ params, query }) =>
      fetchPage(
        db.selectFrom('mails').selectAll().where('merchantId', '=', params.id),
        { list: 'mails', direction: 'desc', by: { sequence: 'bigint' } },
        query,
      ),
  );
};
