import { mailEndpoints } from '@payments-admin/contract';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { resendMail } from './mail-resend';
import { MERCHANT } from './routes';

const { list, resend } = mailEndpoints;

export const mailRoutes = [
  serve(
    { list },
    {
      list: ({ db, params, query }) =>
        fetchPage(
          db.selectFrom('mails').selectAll().where('merchantId', '=', params.id),
          { list: 'mails', direction: 'desc', by: { sequence: 'bigint' } },
          query,
        ),
    },
    { about: MERCHANT },
  ),
  serve({ resend }, { resend: ({ context, actor, params }) => resendMail(context, actor, params.id) }),
];
