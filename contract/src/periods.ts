import { z } from 'zod';

export const Period = z.enum(['today', '7d', '30d', '12m']);
export type Period = z.infer<typeof Period>;
