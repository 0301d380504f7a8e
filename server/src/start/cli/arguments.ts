import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

export const parsedWith =
  <Value>(schema: z.ZodType<Value>) =>
  (argument: string): Value => {
    const result = schema.safeParse(argument);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
