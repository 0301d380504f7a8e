import {
  ACCESS,
  type Campaign,
  campaignEndpoints,
  CampaignFields,
  RecordId,
  type ReferralRule,
  referralRuleEndpoints,
  ReferralRuleFields,
  type SearchQuery,
  type Tier,
  tierEndpoints,
  TierFields,
} from '@payments-admin/contract';
import type { z } from 'zod';
import type { Context } from '../../../core/context';
import { containing, countRows } from '../../../core/db/expressions';
import { fetchPage } from '../../../core/db/paging';
import type { Tx } from '../../../core/db/tables';
import { serve } from '../../../core/http/serve';
import { defineResource, IngestRecord } from '../../../core/ingest/resource';
import { recordHandlers } from '../../../core/records/handlers';
import { mergeKept } from '../../../core/records/ingest';
import type { RecordKind } from '../../../core/records/kind';
import { recordStore, requireUnused } from '../../../core/records/store';

type ProgrammeTable = 'tiers' | 'campaigns' | 'referralRules';

/** Tiers, campaigns and rules differ only in their parameters, which the platform applies. */
const programmePart = <Item extends { params: object }>(
  table: ProgrammeTable,
  thing: string,
): RecordKind<ProgrammeTable, Item> => ({
  table,
  thing,
  audience: ACCESS.growth,
  select: (db) => db.selectFrom(table).select(['id', 'name', 'params', 'version']).$castTo<Item>(),
  tellsPlatform: true,
});

async function requireNoPartners(tx: Tx, { id }: { id: string }): Promise<void> {
  const partners = await countRows(tx.selectFrom('partners').where('tierId', '=', id));
  requireUnused(partners, 'partner', 'Move them to another tier first.');
}

const TIERS = { ...programmePart<Tier>('tiers', 'tier'), checkDeletable: requireNoPartners };
const CAMPAIGNS = programmePart<Campaign>('campaigns', 'campaign');
const RULES = programmePart<ReferralRule>('referralRules', 'referral_rule');

const handlersOf = <Item extends object>(list: string, part: RecordKind<ProgrammeTable, Item>) => ({
  ...recordHandlers(part),
  list: ({ context, query }: { context: Context; query: z.output<typeof SearchQuery> }) =>
    fetchPage(
      recordStore(context, part).all().where(containing(query.q, 'name')),
      { list, direction: 'asc', by: { name: 'text', id: 'text' } },
      query,
    ),
});

export const programmeRoutes = [
  serve(tierEndpoints, handlersOf('tiers', TIERS), { about: TIERS }),
  serve(campaignEndpoints, handlersOf('campaigns', CAMPAIGNS), { about: CAMPAIGNS }),
  serve(referralRuleEndpoints, handlersOf('referral-rules', RULES), { about: RULES }),
];

const resourceOf = (
  name: string,
  part: RecordKind<ProgrammeTable, object>,
  fields: z.ZodObject<{ name: z.ZodType<string>; params: z.ZodType<object> }>,
) =>
  defineResource({
    name,
    record: IngestRecord.extend({ id: RecordId, ...fields.shape }),
    write: async (tx, records, context) => (await mergeKept(context, tx, part, records)).length,
  });

export const tierResource = resourceOf('tiers', TIERS, TierFields);
export const campaignResource = resourceOf('campaigns', CAMPAIGNS, CampaignFields);
export const ruleResource = resourceOf('referral-rules', RULES, ReferralRuleFields);
