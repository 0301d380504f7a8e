import { ACCESS, type Plan, planEndpoints } from '@payments-admin/contract';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
import { recordStore, requireUnused } from '../../core/records/store';

export const PLANS: RecordKind<'plans', Plan> = {
  table: 'plans',
  thing: 'plan',
  audience: ACCESS.growth,
  select: (db) =>
    db.selectFrom('plans').select(['id', 'name', 'priceMinor', 'interval', 'active', 'version']),
  tellsPlatform: true,
  checkDeletable: requireNoMerchants,
};

async function requireNoMerchants(tx: Tx, { id }: { id: string }): Promise<void> {
  const users = tx
    .selectFrom('merchants')
    .select('id')
    .where('planId', '=', id)
    .union(tx.selectFrom('subscriptions').select('merchantId as id').where('planId', '=', id));
  requireUnused(await countRows(tx.selectFrom(users.as('users'))), 'merchant', 'Deactivate it instead.');
}

export const planRoutes = serve(
  planEndpoints,
  {
    ...recordHandlers(PLANS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, PLANS)
          .all()
          .where(matching({ active: query.active }))
          .where(containing(query.q, 'name')),
        { list: 'plans', direction: 'asc', by: { priceMinor: 'bigint', id: 'text' } },
        query,
      ),
  },
  { about: PLANS },
);
