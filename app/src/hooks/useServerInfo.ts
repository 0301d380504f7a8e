import { useQuery } from '@tanstack/react-query';
import { sessionApi } from '@/api/sessions/sessions.api';
import { SERVER_INFO_KEY } from '@/services/query-cache';
import { serverAddress, useSettings } from '@/stores/settings';

/** The server's latest word. A screen behind sign-in takes the session's copy: `useSignedIn().info`. */
export function useServerInfo() {
  const address = useSettings(serverAddress);
  return useQuery({
    queryKey: [...SERVER_INFO_KEY, address],
    queryFn: () => sessionApi.readServerInfo({}),
    enabled: address !== '',
  });
}
