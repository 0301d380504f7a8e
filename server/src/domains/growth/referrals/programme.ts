import {
  ACCESS,
  Campaign,
  CampaignFields,
  RecordId,
  ReferralRule,
  ReferralRuleFields,
  SearchQuery,
  Tier,
  TierFields,
} from '@payments-admin/contract';
import type { z } from 'zod';
import { containing, countRows } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Tx } from '../../../core/db/tables';
import type { Routes } from '../../../core/http/routing';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { routeOptions } from '../../../core/records/route-options';
import { recordStore, requireUnused } from '../../../core/records/store';

/** Tiers, campaigns and rules differ only in their parameters, which the platform applies. */
interface ProgrammePart {
  name: string;
  table: 'tiers' | 'campaigns' | 'referralRules';
  thing: string;
  item: z.ZodType<object>;
  fields: z.ZodObject<{ name: z.ZodType<string>; params: z.ZodType<object> }>;
  beforeDelete?(tx: Tx, current: { id: string }): Promise<void>;
}

const TIERS: ProgrammePart = {
  name: 'tiers',
  table: 'tiers',
  thing: 'tier',
  item: Tier,
  fields: TierFields,
  async beforeDelete(tx, { id }) {
    const partners = await countRows(tx.selectFrom('partners').where('tierId', '=', id));
    requireUnused(partners, 'partner', 'Move them to another tier first.');
  },
};

const CAMPAIGNS: ProgrammePart = {
  name: 'campaigns',
  table: 'campaigns',
  thing: 'campaign',
  item: Campaign,
  fields: CampaignFields,
};

const RULES: ProgrammePart = {
  name: 'referral-rules',
  table: 'referralRules',
  thing: 'referral_rule',
  item: ReferralRule,
  fields: ReferralRuleFields,
};

export const programmeRoutes: Routes = (api, context) => {
  for (const { name, table, thing, item, fields, beforeDelete } of [TIERS, CAMPAIGNS, RULES]) {
    const kind: RecordKind<typeof table, object> = {
      table,
      thing,
      audience: ACCESS.growth,
      select: (db) => db.selectFrom(table).select(['id', 'name', 'params', 'version']),
      tellsPlatform: true,
    };
    const store = recordStore(context, kind);
    const route = routeOptions(context.db, kind, item);

    api.get(`/${name}`, route.list(SearchQuery), ({ query }) =>
      fetchPage(
        store.all().where(containing(query.q, 'name')),
        { list: name, direction: 'asc', by: { name: 'text', id: 'text' } },
        query,
      ),
    );
    api.get(`/${name}/:id`, route.read, ({ params }) => store.read(params.id));
    api.post(`/${name}`, route.create(fields), ({ actor, body }) => store.create(actor, body));
    api.patch(`/${name}/:id`, route.edit(fields), ({ actor, params, body }) =>
      store.edit(actor, params.id, body),
    );
    api.delete(`/${name}/:id`, route.remove, ({ actor, params }) =>
      store.remove(actor, params.id, beforeDelete),
    );
  }
};

const resourceOf = (part: ProgrammePart) =>
  defineResource({
    name: part.name,
    record: IngestRecord.extend({ id: RecordId, ...part.fields.shape }),
    write: async (tx, records) => (await mergeKept(tx, part, records)).length,
  });

export const tierResource = resourceOf(TIERS);
export const campaignResource = resourceOf(CAMPAIGNS);
export const ruleResource = resourceOf(RULES);
