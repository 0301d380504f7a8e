import {
  ACCESS,
  Email,
  type Lead,
  leadEndpoints,
  LeadSource,
  LeadStatus,
  optionalCode,
  optionalText,
  RecordId,
  requiredText,
  TimestampInput,
} from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { containing, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { recordHandlers } from '../../core/records/handlers';
import { firstKnownAt, mergeKept } from '../../core/records/ingest';
import type { RecordKind } from '../../core/records/kind';
import { recordStore } from '../../core/records/store';
import { notify } from '../notifications/notify';

const LEADS: RecordKind<'leads', Lead> = {
  table: 'leads',
  thing: 'lead',
  audience: ACCESS.growth,
  select: (db) =>
    db
      .selectFrom('leads')
      .select([
        'id',
        'source',
        'name',
        'email',
        'phone',
        'company',
        'message',
        'status',
        'createdAt',
        'version',
      ]),
  tellsPlatform: true,
};

export const countNewLeads = ({ db }: Context): Promise<number> =>
  countRows(db.selectFrom('leads').where('status', '=', 'new'));

export const leadRoutes = serve(
  leadEndpoints,
  {
    ...recordHandlers(LEADS),
    list: ({ context, query }) =>
      fetchPage(
        recordStore(context, LEADS)
          .all()
          .where(matching({ source: query.source, status: query.status }))
          .where(containing(query.q, 'name', 'email', 'company')),
        { list: 'leads', direction: 'desc', by: { createdAt: 'timestamptz', id: 'text' } },
        query,
      ),
  },
  { about: LEADS },
);

const HEADLINES: Record<Lead['source'], string> = {
  demo: 'New demo request',
  website: 'New website lead',
  calculator: 'New calculator lead',
  sales: 'New sales lead',
};

export const leadResource = defineResource({
  name: 'leads',
  record: IngestRecord.extend({
    id: RecordId,
    source: LeadSource,
    name: requiredText(200),
    email: Email,
    phone: optionalCode(100),
    company: optionalText(200),
    message: optionalText(5000),
    status: LeadStatus,
    createdAt: TimestampInput.nullish(),
  }),
  async write(tx, records, context) {
    const written = await mergeKept(context, tx, LEADS, records, (record, current) => ({
      ...record,
      createdAt: firstKnownAt('createdAt', record, current),
      // A lead that staff have worked does not become new again.
      status: record.status === 'new' && current?.editedAt.status ? current.status : record.status,
    }));
    await notify(
      context,
      tx,
      written
        .filter(({ status }) => status === 'new')
        .map((lead) => ({
          key: `lead:${lead.id}`,
          title: HEADLINES[lead.source],
          body: lead.company ? `${lead.name}, ${lead.company}` : lead.name,
          targetRoute: `/leads/${lead.id}`,
          audience: ACCESS.growth,
          at: lead.createdAt,
        })),
    );
    return written.length;
  },
});
