import { z } from 'zod';
import { anyOf, PageQuery } from './lists';
import { KeptRecord, SearchQuery } from './records';
import { RecordId, requiredText, Timestamp, TimestampInput, Version } from './values';

export const LeadSource = z.enum(['demo', 'website', 'calculator', 'sales']);
export const LeadStatus = z.enum(['new', 'contacted', 'won', 'lost']);
export type LeadStatus = z.infer<typeof LeadStatus>;

export const Lead = KeptRecord.extend({
  source: LeadSource,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  company: z.string().nullable(),
  message: z.string().nullable(),
  status: LeadStatus,
  createdAt: Timestamp,
});
export type Lead = z.infer<typeof Lead>;

export const LeadFields = z.object({ status: LeadStatus });
export type LeadFields = z.infer<typeof LeadFields>;

export const LeadQuery = SearchQuery.extend({ source: anyOf(LeadSource), status: anyOf(LeadStatus) });

export const RoyaltyPeriod = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\d{4}(-(0[1-9]|1[0-2]|Q[1-4]))?$/, 'Use a month, quarter or year, like 2026-07, 2026-Q3 or 2026');

export const RoyaltyLine = z.object({
  franchiseId: z.string(),
  franchiseName: z.string(),
  period: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
});
export type RoyaltyLine = z.infer<typeof RoyaltyLine>;

export const RoyaltyFilters = z.object({ franchiseId: anyOf(RecordId), period: anyOf(RoyaltyPeriod) });
export const RoyaltyQuery = PageQuery.extend(RoyaltyFilters.shape);

export const RoyaltySummary = z.object({
  /** Under the filters, one for each currency. */
  totals: z.array(z.object({ currency: z.string(), amountMinor: z.number() })),
  /** Every period that has a figure, newest first. */
  periods: z.array(z.string()),
});
export type RoyaltySummary = z.infer<typeof RoyaltySummary>;

export const AgreementKind = z.enum(['agreement', 'terms']);

/** Its `version` is its name, as in "2026.1", so `revision` counts its edits. */
export const Agreement = z.object({
  id: z.string(),
  kind: AgreementKind,
  version: z.string(),
  body: z.string(),
  effectiveAt: Timestamp,
  standing: z.enum(['scheduled', 'current', 'superseded']),
  revision: z.int(),
});
export type Agreement = z.infer<typeof Agreement>;

export const AgreementFields = z.object({
  kind: AgreementKind,
  version: requiredText(40),
  body: requiredText(100_000),
  effectiveAt: TimestampInput,
});
export type AgreementFields = z.infer<typeof AgreementFields>;

export const AgreementEdit = AgreementFields.partial().extend({ revision: Version.optional() });

export const AgreementQuery = PageQuery.extend({ kind: anyOf(AgreementKind) });
