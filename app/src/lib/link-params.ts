import type { z } from 'zod';

// A link may hold anything, so its parameters are text until one of these has read them.

export const readParam = <Value>(schema: z.ZodType<Value>, param: string | undefined): Value | undefined =>
  schema.safeParse(param).data;

export const readListParam = <Value>(schema: z.ZodType<Value>, param: string | undefined): Value[] =>
  param ? param.split(',').flatMap((part) => schema.safeParse(part).data ?? []) : [];

export const toListParam = (values: readonly string[]): string | undefined => values.join(',') || undefined;
