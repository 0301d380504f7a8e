import { ACCESS, SearchQuery, Technician, TechnicianFields } from '@payments-admin/contract';
import { containing, countRows } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore, requireUnused } from '../../core/records/store';

const TECHNICIANS: RecordKind<'technicians', Technician> = {
  table: 'technicians',
  thing: 'technician',
  audience: ACCESS.operations,
  select: (db) => db.selectFrom('technicians').select(['id', 'name', 'region', 'version']),
};

async function requireNoInstallations(tx: Tx, { id }: { id: string }): Promise<void> {
  const installations = await countRows(tx.selectFrom('installations').where('technicianId', '=', id));
  requireUnused(installations, 'installation', 'An installation keeps the name of its technician.');
}

export const technicianRoutes: Routes = (api, context) => {
  const technicians = recordStore(context, TECHNICIANS);
  const route = routeOptions(context.db, TECHNICIANS, Technician);

  api.get('/technicians', route.list(SearchQuery), ({ query }) =>
    fetchPage(
      technicians.all().where(containing(query.q, 'name', 'region')),
      { list: 'technicians', direction: 'asc', by: { region: 'text', name: 'text', id: 'text' } },
      query,
    ),
  );
  api.get('/technicians/:id', route.read, ({ params }) => technicians.read(params.id));
  api.post('/technicians', route.create(TechnicianFields), ({ actor, body }) =>
    technicians.create(actor, body),
  );
  api.patch('/technicians/:id', route.edit(TechnicianFields), ({ actor, params, body }) =>
    technicians.edit(actor, params.id, body),
  );
  api.delete('/technicians/:id', route.remove, ({ actor, params }) =>
    technicians.remove(actor, params.id, requireNoInstallations),
  );
};
