import {
  BankAccount,
  FeatureFlag,
  FeatureSwitch,
  FeeEdit,
  FeeSchedule,
  IdParams,
  pageOf,
  RecordId,
} from '@payments-admin/contract';
import { wholeList } from '../db/paging';
import type { Routes } from '../http/routing';
import { partOfMerchant } from '../merchants/routes';
import { selectFeatures, switchFeature } from './features';
import { selectFees, setFees } from './fees';

export const profileRoutes: Routes = (api, context) => {
  const { db } = context;
  const options = partOfMerchant(db);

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
