import { ACCESS, type AppRelease, releaseEndpoints } from '@payments-admin/contract';
import { matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { recordHandlers } from '../../core/records/handlers';
import type { RecordKind } from '../../core/records/kind';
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

export const releaseRoutes = serve(
  releaseEndpoints,
  {
    ...recordHandlers(RELEASES),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, RELEASES)
          .all()
          .where(matching({ platform: query.platform })),
        {
          list: 'releases',
          direction: 'desc',
          by: { releasedAt: 'timestamptz', labelOrder: 'text', id: 'text' },
        },
        query,
      ),
    create: ({ context, actor, body: { version: label, ...fields } }) =>
      recordStore(context, RELEASES).create(actor, { ...fields, label }),
    edit: ({ context, actor, params, body: { version: label, revision: version, ...fields } }) =>
      recordStore(context, RELEASES).edit(actor, params.id, { ...fields, label, version }),
  },
  { about: RELEASES },
);
