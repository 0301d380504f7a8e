import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { AppState } from 'react-native';
import { sessionApi } from '@/api/sessions/sessions.api';
import { onNetworkChange } from './network-changes';

const OFFLINE_PING_MS = 3000;
const PING_TIMEOUT_MS = 8000;

export const checkConnection = (): void =>
  void sessionApi.readServerInfo({}, { timeout: PING_TIMEOUT_MS, retries: 0 }).catch(noop);

/** Asks the server whenever the network changes, and keeps asking while it is silent. */
export function watchConnection(): () => void {
  const ticker = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) checkConnection();
  }, OFFLINE_PING_MS);
  const stopListening = onNetworkChange(checkConnection);
  const resumes = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );

  return () => {
    clearInterval(ticker);
    stopListening();
    resumes.remove();
  };
}
