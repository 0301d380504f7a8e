import type { Page } from '@payments-admin/contract';
import { type Call, standingFor } from '../calls';

export interface Identified {
  id: string;
}

export interface Paging {
  cursor?: string;
  limit?: unknown;
}

export interface RecordReader<Item, Filters extends Paging = Paging> {
  list: Call<Filters, Page<Item>>;
  read: Call<Identified, Item>;
}

export interface RecordWriter<Item, Fields> {
  read: Call<Identified, Item>;
  create: Call<Fields, Item>;
  edit?: Call<Partial<Fields> & Identified, Item>;
}

/** Reads every page of a list that is known to be short. */
export function everyPageOf<Item>(list: Call<Paging, Page<Item>>): Call<Paging, Item[]> {
  return standingFor(list.endpoint, async function readOn(paging: Paging, options): Promise<Item[]> {
    const { items, nextCursor } = await list(paging, options);
    return nextCursor ? [...items, ...(await readOn({ ...paging, cursor: nextCursor }, options))] : items;
  });
}
