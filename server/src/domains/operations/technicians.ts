import { ACCESS, type Technician, technicianEndpoints } from '@payments-admin/contract';
import { containing, countRows } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Tx } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
import { recordStore, requireUnused } from '../../core/records/store';

const TECHNICIANS: RecordKind<'technicians', Technician> = {
  table: 'technicians',
  thing: 'technician',
  audience: ACCESS.operations,
  select: (db) => db.selectFrom('technicians').select(['id', 'name', 'region', 'version']),
  checkDeletable: requireNoInstallations,
};

async function requireNoInstallations(tx: Tx, { id }: { id: string }): Promise<void> {
  const installations = await countRows(tx.selectFrom('installations').where('technicianId', '=', id));
  requireUnused(installations, 'installation', 'An installation keeps the name of its technician.');
}

export const technicianRoutes = serve(
  technicianEndpoints,
  {
    ...recordHandlers(TECHNICIANS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, TECHNICIANS)
          .all()
          .where(containing(query.q, 'name', 'region')),
        { list: 'technicians', direction: 'asc', by: { regionOrder: 'text', name: 'text', id: 'text' } },
        query,
      ),
  },
  { about: TECHNICIANS },
);
