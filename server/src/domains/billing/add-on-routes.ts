import { ACCESS, AddOn, AddOnFields, OfferQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore, requireUnused } from '../../core/records/store';

export const ADD_ONS: RecordKind<'addOns', AddOn> = {
  table: 'addOns',
  thing: 'add_on',
  audience: ACCESS.growth,
  select: (db) => db.selectFrom('addOns').select(['id', 'name', 'priceMinor', 'active', 'version']),
  tellsPlatform: true,
};

async function requireNoSubscriptions(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx.selectFrom('subscriptions').where(sql<boolean>`${id} = any(add_on_ids)`);
  requireUnused(await countRows(users), 'subscription', 'Deactivate it instead.');
}

export const addOnRoutes: Routes = (api, context) => {
  const addOns = recordStore(context, ADD_ONS);
  const route = routeOptions(context.db, ADD_ONS, AddOn, ACCESS.readPlans);

  api.get('/add-ons', route.list(OfferQuery), ({ query }) =>
    fetchPage(
      addOns
        .all()
        .where(matching({ active: query.active }))
        .where(containing(query.q, 'name')),
      { list: 'add-ons', direction: 'asc', by: { name: 'text', id: 'text' } },
      query,
    ),
  );
  api.get('/add-ons/:id', route.read, ({ params }) => addOns.read(params.id));
  api.post('/add-ons', route.create(AddOnFields), ({ actor, body }) => addOns.create(actor, body));
  api.patch('/add-ons/:id', route.edit(AddOnFields), ({ actor, params, body }) =>
    addOns.edit(actor, params.id, body),
  );
  api.delete('/add-ons/:id', route.remove, ({ actor, params }) =>
    addOns.remove(actor, params.id, requireNoSubscriptions),
  );
};
