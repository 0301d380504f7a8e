import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { isRefusal, Refusal } from '@/api/refusal';

/**
 * Saves against the version that a form opened on. After a conflict it says so once, and the next save goes
 * against the latest.
 */
export function useVersionGuard<Version extends number | null>(
  opened: Version,
  { refetch }: UseQueryResult<{ version: number } | null>,
) {
  const [version, setVersion] = useState<Version | number>(opened);

  return async (save: (version: Version | number) => Promise<unknown>): Promise<void> => {
    try {
      await save(version);
    } catch (error) {
      const latest = isRefusal(error, 'conflict') && (await refetch()).data;
      if (!latest || latest.version === version) throw error;
      setVersion(latest.version);
      throw new Refusal('conflict', t('profile.conflict'));
    }
  };
}
