import { useQuery } from '@tanstack/react-query';
import { sessionApi } from '@/api/sessions/sessions.api';
import { serverAddress, useSettings } from '@/stores/settings';

/** For the sign-in screen. Afterwards the session carries it: `useSignedIn().info`. */
export function useServerInfo() {
  const address = useSettings(serverAddress);
  return useQuery({
    queryKey: ['info', address],
    queryFn: () => sessionApi.readServerInfo({}),
    enabled: address !== '',
  });
}
