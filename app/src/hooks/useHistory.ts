import { auditApi } from '@/api/audit/audit.api';
import { usePagedList } from './usePagedList';

export const useHistory = (targetType: string, targetId: string, persist = false) =>
  usePagedList(
    auditApi.list,
    { targetType, targetId },
    {
      // Compliance decisions never reach the device's storage, whichever record lists them.
      persist: persist && ((entry) => !entry.action.startsWith('case.')),
      keepPrevious: false,
    },
  );
