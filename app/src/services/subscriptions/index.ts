import { createContext, useContext } from 'react';
import { serverSubscriptionService } from './server';
import type { SubscriptionService } from './service';

/** The app always uses the server's version. A component test may provide the local one. */
export const SubscriptionServiceContext = createContext(serverSubscriptionService);

export const useSubscriptionService = (): SubscriptionService => useContext(SubscriptionServiceContext);
