import { profileEndpoints } from '@payments-admin/contract';
import { fetchPage, wholeList } from '../../../core/db/paging';
import { serve } from '../../../core/http/serve';
import { MERCHANT } from '../routes';
import { readBankAccount } from './bank';
import { selectFeatures, switchFeature } from './features';
import { selectFees, setFees } from './fees';

export const profileRoutes = serve(
  profileEndpoints,
  {
    readFees: async ({ db, params }) => (await selectFees(db, params.id).executeTakeFirst()) ?? null,
    setFees: ({ context, actor, params, body }) => setFees(context, actor, params.id, body),
    listFeatures: async ({ db, params }) =>
      wholeList(await selectFeatures(db, params.id).orderBy('key').execute()),
    switchFeature: ({ context, actor, params, body }) => switchFeature(context, actor, params, body.enabled),
    listTeam: ({ db, params, query }) =>
      fetchPage(
        db.selectFrom('teamMembers').selectAll().where('merchantId', '=', params.id),
        { list: 'team', direction: 'asc', by: { name: 'text', id: 'text' } },
        query,
      ),
    readBankAccount: ({ context, actor, params }) => readBankAccount(context, actor, params.id),
  },
  { about: MERCHANT },
);
