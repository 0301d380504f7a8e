import type { Page } from '@payments-admin/contract';
import { api, path } from '../client';

export type ListFilters = Record<string, string | number | undefined>;

export interface RecordReader<Item> {
  /** Starts its query keys. */
  name: string;
  list(filters: ListFilters, cursor?: string, signal?: AbortSignal): Promise<Page<Item>>;
  read(id: string, signal?: AbortSignal): Promise<Item>;
}

export interface RecordSource<Item, Fields> extends RecordReader<Item> {
  create(fields: Fields & { id: string }): Promise<Item>;
  edit(id: string, fields: Partial<Fields> & { version?: number }): Promise<Item>;
  remove(id: string): Promise<unknown>;
}

export const recordReader = <Item>(name: string): RecordReader<Item> => ({
  name,
  list: (filters, cursor, signal) => api.get(`/${name}`, { ...filters, cursor }, signal),
  read: (id, signal) => api.get(path`/${name}/${id}`, {}, signal),
});

/** The usual calls on `/<name>` and `/<name>/:id`. */
export const recordSource = <Item, Fields extends object>(name: string): RecordSource<Item, Fields> => ({
  ...recordReader(name),
  create: (fields) => api.post(`/${name}`, fields),
  edit: (id, fields) => api.patch(path`/${name}/${id}`, fields),
  remove: (id) => api.delete(path`/${name}/${id}`),
});

/** Every page of a list that is known to be short. */
export async function listAll<Item>(
  source: RecordReader<Item>,
  signal?: AbortSignal,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await source.list({ limit: 100 }, cursor, signal);
  return nextCursor ? [...items, ...(await listAll(source, signal, nextCursor))] : items;
}
