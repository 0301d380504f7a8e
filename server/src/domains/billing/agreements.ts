import { ACCESS, type Agreement, agreementEndpoints } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Row, Tx } from '../../core/db/tables';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
import { recordStore } from '../../core/records/store';
import { Refusal } from '../../core/refusal';

const standingAt = (now: Date) => sql<Agreement['standing']>`
  case
    when effective_at > ${now} then 'scheduled'
    when id = (
      select id from agreements other where other.kind = agreements.kind and effective_at <= ${now}
      order by effective_at desc, sequence desc limit 1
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
      .select(['id', 'kind', 'label as version', 'body', 'effectiveAt', 'sequence', 'version as revision'])
      .select(standingAt(now).as('standing')),
  versionField: 'revision',
  tellsPlatform: true,
  constraints: {
    agreements_label_key: ['version', 'This version already exists'],
  },
  checkEditable: requireNotInEffect,
  checkDeletable: requireNotInEffect,
};

function requireNotInEffect(_tx: Tx, { effectiveAt }: Row<'agreements'>, { clock }: Context): void {
  if (new Date(effectiveAt) <= clock.now())
    throw new Refusal('conflict', 'This version has taken effect, so it cannot change. Add a new version.');
}

export const agreementRoutes = serve(
  agreementEndpoints,
  {
    ...recordHandlers(AGREEMENTS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, AGREEMENTS)
          .all()
          .where(matching({ kind: query.kind })),
        { list: 'agreements', direction: 'desc', by: { effectiveAt: 'timestamptz', sequence: 'bigint' } },
        query,
      ),
    create: ({ context, actor, body: { version: label, ...fields } }) =>
      recordStore(context, AGREEMENTS).create(actor, { ...fields, label }),
    edit: ({ context, actor, params, body: { version: label, revision: version, ...fields } }) =>
      recordStore(context, AGREEMENTS).edit(actor, params.id, { ...fields, label, version }),
  },
  { about: AGREEMENTS },
);
