import { getServerInfo } from '@/api/sessions/sessions.api';
import { serverAddress, useSettings } from '@/stores/settings';
import { useRead } from './useRead';

/** For the sign-in screen. Afterwards the session carries it: `useSignedIn().info`. */
export function useServerInfo() {
  const address = useSettings(serverAddress);
  return useRead({ key: ['info', address], read: getServerInfo, enabled: address !== '' });
}
