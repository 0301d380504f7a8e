import { z } from 'zod';
import { anyOf, PageQuery } from '../core/lists';
import { DueTimeInput, requiredText, Timestamp, Version } from '../core/values';

export const AgreementKind = z.enum(['agreement', 'terms']);

/** Its `version` is its name, as in "2026.1", so `revision` counts its edits. */
export const Agreement = z.object({
  id: z.string(),
  kind: AgreementKind,
  version: z.string(),
  body: z.string(),
  effectiveAt: Timestamp,
  /** Of two that take effect at the same time, the one with the higher number holds. */
  sequence: z.int(),
  standing: z.enum(['scheduled', 'current', 'superseded']),
  revision: z.int(),
});
export type Agreement = z.infer<typeof Agreement>;

export const AgreementFields = z.object({
  kind: AgreementKind,
  version: requiredText(40),
  body: requiredText(100_000),
  effectiveAt: DueTimeInput,
});
export type AgreementFields = z.infer<typeof AgreementFields>;

export const AgreementEdit = AgreementFields.partial().extend({ revision: Version.optional() });

export const AgreementQuery = PageQuery.extend({ kind: anyOf(AgreementKind) });
