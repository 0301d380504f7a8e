import { ACCESS, AppRelease, ReleaseEdit, ReleaseFields, ReleaseQuery } from '@payments-admin/contract';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
import { recordStore } from '../../core/records/store';

const RELEASES: RecordKind<'releases', AppRelease> = {
  table: 'releases',
  thing: 'release',
  audience: ACCESS.operations,
  select: (db) =>
    db
      .selectFrom('releases')
      .select(['id', 'platform', 'label as version', 'notes', 'releasedAt', 'version as revision']),
  versionField: 'revision',
  constraints: { releases_label_key: ['version', 'This platform already has this version'] },
};

export const releaseRoutes: Routes = (api, context) => {
  const releases = recordStore(context, RELEASES);
  const route = routeOptions(context.db, RELEASES, AppRelease);

  api.get('/releases', route.list(ReleaseQuery), ({ query }) =>
    fetchPage(
      releases.all().where(matching({ platform: query.platform })),
      { list: 'releases', direction: 'desc', by: { releasedAt: 'timestamptz', id: 'text' } },
      query,
    ),
  );
  api.get('/releases/:id', route.read, ({ params }) => releases.read(params.id));
  api.post('/releases', route.create(ReleaseFields), ({ actor, body: { version, ...fields } }) =>
    releases.create(actor, { ...fields, label: version }),
  );
  api.patch('/releases/:id', route.action(ReleaseEdit), ({ actor, params, body }) => {
    const { version: label, revision: version, ...fields } = body;
    return releases.edit(actor, params.id, { ...fields, label, version });
  });
  api.delete('/releases/:id', route.remove, ({ actor, params }) => releases.remove(actor, params.id));
};
