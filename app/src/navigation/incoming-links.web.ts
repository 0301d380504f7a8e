import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { useSession } from '@/stores/session';
import type { Routes } from './types';

// The address bar holds a link through sign-in. After signing out it must not lead the next admin anywhere.
export const watchIncomingLinks = (): (() => void) =>
  useSession.subscribe(({ ending }) => {
    if (ending === 'signed_out') window.history.replaceState(null, '', '/');
  });

export const incomingLinks: Partial<LinkingOptions<Routes>> = {
  // An optional `:id?` that is left out would leave its slash behind, as in `/merchants/?q=`.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/(.)\/\?/, '$1?'),
};
