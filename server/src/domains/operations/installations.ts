import {
  ACCESS,
  Installation,
  InstallationFields,
  InstallationQuery,
  NewInstallation,
} from '@payments-admin/contract';
import { requireVersion } from '../../core/db/edits';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';

const INSTALLATIONS: RecordKind<'installations', Installation> = {
  table: 'installations',
  thing: 'installation',
  audience: ACCESS.operations,
  select: (db) =>
    db
      .selectFrom('installations')
      .innerJoin('merchants', 'merchants.id', 'installations.merchantId')
      .leftJoin('technicians', 'technicians.id', 'installations.technicianId')
      .select(['installations.id', 'merchantId', 'tradingName as merchantName', 'scheduledAt', 'notes'])
      .select(['technicianId', 'technicians.name as technicianName'])
      .select(['installations.status', 'installations.version']),
  tellsPlatform: true,
  constraints: {
    installations_merchant_id_fkey: ['merchantId', 'No such merchant'],
    installations_technician_id_fkey: ['technicianId', 'No such technician'],
    installations_done_by: ['technicianId', 'Assign a technician before marking it done'],
  },
};

const VERBS = { scheduled: 'update', done: 'complete', cancelled: 'cancel' };

export const installationRoutes: Routes = (api, context) => {
  const installations = recordStore(context, INSTALLATIONS);
  const route = routeOptions(context.db, INSTALLATIONS, Installation);

  api.get('/installations', route.list(InstallationQuery), ({ query }) => {
    // A diary reads forwards, and a record of past work backwards.
    const direction = query.status?.join() === 'scheduled' ? 'asc' : 'desc';
    return fetchPage(
      installations
        .all()
        .where(matching({ 'installations.status': query.status, technicianId: query.technicianId })),
      {
        list: `installations-${direction}`,
        direction,
        by: { scheduledAt: 'timestamptz', 'installations.id': 'text' },
      },
      query,
    );
  });
  api.get('/installations/:id', route.read, ({ params }) => installations.read(params.id));
  api.post('/installations', route.create(NewInstallation), ({ actor, body }) =>
    installations.create(actor, body),
  );
  api.patch(
    '/installations/:id',
    route.edit(InstallationFields),
    ({ actor, params, body: { version, ...values } }) =>
      installations.change(
        actor,
        params.id,
        { verb: VERBS[values.status ?? 'scheduled'] },
        (_tx, current) => {
          if (current.status !== 'scheduled')
            throw new Refusal('conflict', `This installation is already ${current.status}`);
          requireVersion(current, version);
          return values;
        },
      ),
  );
};
