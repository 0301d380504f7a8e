import {
  BankAccount,
  FeatureFlag,
  FeatureSwitch,
  FeeEdit,
  FeeSchedule,
  IdParams,
  MerchantVolume,
  pageOf,
  PageQuery,
  RecordId,
  TeamMember,
} from '@payments-admin/contract';
import { fetchPage, wholeList } from '../../../core/db/paging';
import type { Routes } from '../../../core/http/routing';
import { partOfMerchant } from '../routes';
import { selectFeatures, switchFeature } from './features';
import { selectFees, setFees } from './fees';
import { recentVolume } from './volume';

export const profileRoutes: Routes = (api, context) => {
  const { db } = context;
  const options = partOfMerchant(db);

  api.get(
    '/merchants/:id/volume',
    { ...options, schema: { params: IdParams, response: { 200: pageOf(MerchantVolume) } } },
    async ({ params }) => wholeList(await recentVolume(context, params.id)),
  );

  api.get(
    '/merchants/:id/fees',
    { ...options, schema: { params: IdParams, response: { 200: FeeSchedule.nullable() } } },
    async ({ params }) => (await selectFees(db, params.id).executeTakeFirst()) ?? null,
  );

  api.put(
    '/merchants/:id/fees',
    { ...options, schema: { params: IdParams, body: FeeEdit, response: { 200: FeeSchedule } } },
    ({ actor, params, body }) => setFees(context, actor, params.id, body),
  );

  api.get(
    '/merchants/:id/features',
    { ...options, schema: { params: IdParams, response: { 200: pageOf(FeatureFlag) } } },
    async ({ params }) => wholeList(await selectFeatures(db, params.id).orderBy('key').execute()),
  );

  api.put(
    '/merchants/:id/features/:key',
    {
      ...options,
      schema: {
        params: IdParams.extend({ key: RecordId }),
        body: FeatureSwitch,
        response: { 200: FeatureFlag },
      },
    },
    ({ actor, params, body }) => switchFeature(context, actor, params, body.enabled),
  );

  api.get(
    '/merchants/:id/team',
    {
      ...options,
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(TeamMember) } },
    },
    ({ params, query }) =>
      fetchPage(
        db.selectFrom('teamMembers').selectAll().where('merchantId', '=', params.id),
        { list: 'team', direction: 'asc', by: { name: 'text', id: 'text' } },
        query,
      ),
  );

  api.get(
    '/merchants/:id/bank-account',
    { ...options, schema: { params: IdParams, response: { 200: BankAccount.nullable() } } },
    async ({ params }) =>
      (await db
        .selectFrom('bankAccounts')
        .selectAll()
        .where('merchantId', '=', params.id)
        .executeTakeFirst()) ?? null,
  );
};
