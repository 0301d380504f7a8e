import { ACCESS, type AddOn, addOnEndpoints } from '@payments-admin/contract';
import { sql } from 'kysely';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
import { recordStore, requireUnused } from '../../core/records/store';

export const ADD_ONS: RecordKind<'addOns', AddOn> = {
  table: 'addOns',
  thing: 'add_on',
  audience: ACCESS.growth,
  select: (db) => db.selectFrom('addOns').select(['id', 'name', 'priceMinor', 'active', 'version']),
  tellsPlatform: true,
  checkDeletable: requireNoSubscriptions,
};

async function requireNoSubscriptions(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx.selectFrom('subscriptions').where(sql<boolean>`${id} = any(add_on_ids)`);
  requireUnused(await countRows(users), 'subscription', 'Deactivate it instead.');
}

export const addOnRoutes = serve(
  addOnEndpoints,
  {
    ...recordHandlers(ADD_ONS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, ADD_ONS)
          .all()
          .where(matching({ active: query.active }))
          .where(containing(query.q, 'name')),
        { list: 'add-ons', direction: 'asc', by: { name: 'text', id: 'text' } },
        query,
      ),
  },
  { about: ADD_ONS },
);
