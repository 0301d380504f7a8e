import type { CommandQuery, PlatformCommand } from '@payments-admin/contract';
import { commandsApi } from '@/api/commands/commands.api';
import type { Identified } from '@/api/records/records.api';
import { keyOf } from '@/services/query-cache';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import type { HistoryTarget } from './useSeen';
import { useWrite } from './useWrite';

// Nothing about a compliance case reaches the device's storage.
const mayBeStored = ({ targetType }: { targetType?: string }): boolean => targetType !== 'case';

const replyKey = ({ id }: Identified) => keyOf(commandsApi.read, { id });

export const useCommands = (filters: Partial<CommandQuery>) =>
  usePagedList(commandsApi.list, filters, {
    persist: mayBeStored(filters) && mayBeStored,
    keepPrevious: !filters.targetId,
  });

/** The changes to a record that the platform lacks, newest first. */
export const useUndelivered = ({ targetType, targetId }: HistoryTarget): PlatformCommand[] =>
  useCommands({ targetType, targetId, differs: true, limit: 100 }).data ?? [];

export const useCommand = (id: string) => useRead(commandsApi.read, { id });

/** Gives the command as the attempt left it. */
export const useRetryCommand = () =>
  useWrite(
    async (command: Identified, options) => commandsApi.read(await commandsApi.retry(command, options)),
    {
      replyKey,
    },
  );

export const useGiveUpCommand = () => useWrite(commandsApi.giveUp, { replyKey });
