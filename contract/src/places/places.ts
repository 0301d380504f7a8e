import { z } from 'zod';

/** An ISO 3166 alpha-2 code and a region's name. Null is not known. */
export const Place = z.object({ country: z.string().nullable(), region: z.string().nullable() });
export type Place = z.infer<typeof Place>;

/** A payment's place as the platform sent it, where that differs from the place that it counts in. */
export const SentPlace = z.object({ sentCountry: z.string().nullable(), sentRegion: z.string().nullable() });
export type SentPlace = z.infer<typeof SentPlace>;
