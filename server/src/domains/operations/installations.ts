import {
  ACCESS,
  type Installation,
  installationEndpoints,
  type InstallationFields,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';
import type { Actor } from '../../core/sessions/sessions';
import { requireBookable } from './booking';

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
  checkNew: requireBookable,
  constraints: {
    installations_merchant_id_fkey: ['merchantId', 'No such merchant'],
    installations_technician_id_fkey: ['technicianId', 'No such technician'],
    installations_done_by: ['technicianId', 'Assign a technician before marking it done'],
  },
};

const VERBS = { scheduled: 'update', done: 'complete', cancelled: 'cancel' };

function editInstallation(
  context: Context,
  actor: Actor,
  id: string,
  { version, ...values }: Partial<InstallationFields> & { version?: number },
): Promise<Installation> {
  const verb = VERBS[values.status ?? 'scheduled'];
  return recordStore(context, INSTALLATIONS).change(actor, id, { verb, version }, async (tx, current) => {
    if (current.status !== 'scheduled')
      throw new Refusal('conflict', `This installation is already ${current.status}`);
    await requireBookable(tx, { ...current, ...values }, context, current);
    return values;
  });
}

export const installationRoutes = serve(
  installationEndpoints,
  {
    ...recordHandlers(INSTALLATIONS),
    list: ({ context, query }) => {
      // A diary reads forwards, and a record of past work backwards.
      const direction = query.status?.join() === 'scheduled' ? 'asc' : 'desc';
      return fetchPage(
        recordStore(context, INSTALLATIONS)
          .all()
          .where(matching({ 'installations.status': query.status, technicianId: query.technicianId })),
        {
          list: `installations-${direction}`,
          direction,
          by: { scheduledAt: 'timestamptz', 'installations.id': 'text' },
        },
        query,
      );
    },
    edit: ({ context, actor, params, body }) => editInstallation(context, actor, params.id, body),
  },
  { about: INSTALLATIONS },
);
