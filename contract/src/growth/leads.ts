import { z } from 'zod';
import { anyOf } from '../core/lists';
import { KeptRecord, SearchQuery } from '../core/records';
import { Timestamp } from '../core/values';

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
