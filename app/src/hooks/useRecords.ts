import type { Page } from '@payments-admin/contract';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import type { ListFilters, RecordReader } from '@/api/records/records.api';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export interface Identified {
  id: string;
}

const listKey = (source: { name: string }) => ['records', source.name, 'list'];
const recordKey = (source: { name: string }, id: string) => ['records', source.name, 'one', id];

export const useRecords = <Item>(source: RecordReader<Item>, filters: ListFilters) =>
  usePagedList({
    key: [...listKey(source), filters],
    read: (cursor, signal) => source.list(filters, cursor, signal),
    persist: !filters.q,
  });

/** Starts from the record's row in a loaded list, so that it opens at once, and offline too. */
export function useRecord<Item extends Identified>(source: RecordReader<Item>, id: string) {
  const cache = useQueryClient().getQueryCache();
  const newestRow = () => {
    const rows = cache.findAll({ queryKey: listKey(source) }).flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
      const item = pages.flatMap(({ items }) => items).find((row) => row.id === id);
      return item ? [{ item, readAt: state.dataUpdatedAt }] : [];
    });
    return maxBy(rows, 'readAt');
  };

  return useRead<Item>({
    key: recordKey(source, id),
    read: (signal) => source.read(id, signal),
    initialData: () => newestRow()?.item,
    initialDataUpdatedAt: () => newestRow()?.readAt,
    persist: true,
  });
}

/** A write whose reply is the record as it then stands. */
export const useRecordWrite = <Item extends Identified, Input = void>(
  source: RecordReader<Item>,
  write: (input: Input) => Promise<Item>,
) => useWrite({ write, replyKey: ({ id }) => recordKey(source, id) }).mutateAsync;
