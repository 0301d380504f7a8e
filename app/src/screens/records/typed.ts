import { t } from 'i18next';
import { z } from 'zod';
import { dayOf, instantOf } from '@/lib/dates';

// Schemas that read a form's text as the values that the API takes.

/** Digits with or without grouping. Anything else reaches `rule` as a fraction, so that its own message shows. */
export const typedCount = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((typed) => typed.normalize('NFKC').trim().replace(/\s?%$/, ''))
    .transform((typed) =>
      /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(typed) ? Number(typed.replace(/\D/g, '')) : 0.5,
    )
    .pipe(rule);

/** "9:30", "09.30", "0930" and "9" are all times on the 24-hour clock. */
export const typedTime = z.string().transform((typed, context) => {
  const [, hours, minutes = '00'] = /^([01]?\d|2[0-3])(?:[:.,h ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  if (hours !== undefined) return `${hours.padStart(2, '0')}:${minutes}`;
  context.addIssue(t('records.timeRule'));
  return z.NEVER;
});

/** A picker's value, which is null until something is chosen. */
export const chosen = () =>
  z
    .string()
    .nullable()
    .pipe(z.string({ error: () => t('records.required') }));

/** The start of the chosen day, or the record's own instant while the day is unchanged. */
export const chosenDay = (original: string | undefined) =>
  chosen().transform((day) => (original && dayOf(original) === day ? original : instantOf(day)));

export const blankAsNull = (rule: z.ZodType<string, string>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(rule.nullable());
