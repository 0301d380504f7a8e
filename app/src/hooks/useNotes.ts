import type { NewNote } from '@payments-admin/contract';
import { caseNotesApi } from '@/api/compliance/compliance.api';
import { merchantNotesApi } from '@/api/merchants/merchants.api';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

// Notes share a screen with their record, and must not push the rest of it away.
const NOTES_AT_A_TIME = 5;

const SOURCES = {
  case: { api: caseNotesApi, persist: false },
  merchant: { api: merchantNotesApi, persist: true },
};

export interface NotedRecord {
  on: keyof typeof SOURCES;
  id: string;
}

export function useNotes({ on, id }: NotedRecord) {
  const { api, persist } = SOURCES[on];
  return usePagedList(api.list, { id, limit: NOTES_AT_A_TIME }, { persist, keepPrevious: false });
}

export const useAddNote = ({ on, id }: NotedRecord) =>
  useWrite((note: NewNote, options) => SOURCES[on].api.add({ id, ...note }, options));
