import { ACCESS, OfferQuery, Plan, PlanFields } from '@payments-admin/contract';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore, requireUnused } from '../../core/records/store';

export const PLANS: RecordKind<'plans', Plan> = {
  table: 'plans',
  thing: 'plan',
  audience: ACCESS.growth,
  select: (db) =>
    db.selectFrom('plans').select(['id', 'name', 'priceMinor', 'interval', 'active', 'version']),
  tellsPlatform: true,
};

async function requireNoMerchants(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx
    .selectFrom('merchants')
    .select('id')
    .where('planId', '=', id)
    .union(tx.selectFrom('subscriptions').select('merchantId as id').where('planId', '=', id));
  requireUnused(await countRows(tx.selectFrom(users.as('users'))), 'merchant', 'Deactivate it instead.');
}

export const planRoutes: Routes = (api, context) => {
  const plans = recordStore(context, PLANS);
  const route = routeOptions(context.db, PLANS, Plan, ACCESS.readPlans);

  api.get('/plans', route.list(OfferQuery), ({ query }) =>
    fetchPage(
      plans
        .all()
        .where(matching({ active: query.active }))
        .where(containing(query.q, 'name')),
      { list: 'plans', direction: 'asc', by: { priceMinor: 'bigint', id: 'text' } },
      query,
    ),
  );
  api.get('/plans/:id', route.read, ({ params }) => plans.read(params.id));
  api.post('/plans', route.create(PlanFields), ({ actor, body }) => plans.create(actor, body));
  api.patch('/plans/:id', route.edit(PlanFields), ({ actor, params, body }) =>
    plans.edit(actor, params.id, body),
  );
  api.delete('/plans/:id', route.remove, ({ actor, params }) =>
    plans.remove(actor, params.id, requireNoMerchants),
  );
};
