import { ACCESS, Agreement, AgreementEdit, AgreementFields, AgreementQuery } from '@payments-admin/contract';
import { sql } from 'kysely';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Row, Tx } from '../../core/db/tables';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';

const standingAt = (now: Date) => sql<Agreement['standing']>`
  case
    when effective_at > ${now} then 'scheduled'
    when effective_at = (
      select max(effective_at) from agreements other where other.kind = agreements.kind and effective_at <= ${now}
    ) then 'current'
    else 'superseded'
  end`;

const AGREEMENTS: RecordKind<'agreements', Agreement> = {
  table: 'agreements',
  thing: 'agreement',
  audience: ACCESS.growth,
  select: (db, now) =>
    db
      .selectFrom('agreements')
      .select(['id', 'kind', 'label as version', 'body', 'effectiveAt', 'version as revision'])
      .select(standingAt(now).as('standing')),
  versionField: 'revision',
  tellsPlatform: true,
  constraints: {
    agreements_label_key: ['version', 'This version already exists'],
    agreements_effective_at_key: ['effectiveAt', 'Another version takes effect at the same time'],
  },
};

export const agreementRoutes: Routes = (api, context) => {
  const agreements = recordStore(context, AGREEMENTS);
  const route = routeOptions(context.db, AGREEMENTS, Agreement);

  function requireNotInEffect(_tx: Tx, { effectiveAt }: Row<'agreements'>): void {
    if (new Date(effectiveAt) <= context.clock.now())
      throw new Refusal('conflict', 'This version has taken effect, so it cannot change. Add a new version.');
  }

  api.get('/agreements', route.list(AgreementQuery), ({ query }) =>
    fetchPage(
      agreements.all().where(matching({ kind: query.kind })),
      { list: 'agreements', direction: 'desc', by: { effectiveAt: 'timestamptz', id: 'text' } },
      query,
    ),
  );
  api.get('/agreements/:id', route.read, ({ params }) => agreements.read(params.id));
  api.post('/agreements', route.create(AgreementFields), ({ actor, body: { version, ...fields } }) =>
    agreements.create(actor, { ...fields, label: version }),
  );
  api.patch('/agreements/:id', route.action(AgreementEdit), ({ actor, params, body }) => {
    const { version: label, revision: version, ...fields } = body;
    return agreements.edit(actor, params.id, { ...fields, label, version }, requireNotInEffect);
  });
  api.delete('/agreements/:id', route.remove, ({ actor, params }) =>
    agreements.remove(actor, params.id, requireNotInEffect),
  );
};
