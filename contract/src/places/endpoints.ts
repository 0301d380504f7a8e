import { z } from 'zod';
import { read } from '../core/endpoint';
import { anyOf, pageOf } from '../core/lists';
import { anyText } from '../core/values';
import { Place } from './places';

export const placeEndpoints = {
  /** The places that a filter means, under the names that payments have. A part left out may be anything. */
  listReadings: read('/places', {
    access: 'admin',
    query: z.object({ country: anyOf(anyText(100)), region: anyText(100).optional() }),
    reply: pageOf(Place.partial()),
    topics: [],
  }),
};
