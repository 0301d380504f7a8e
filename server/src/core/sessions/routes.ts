import { sessionEndpoints, signInEndpoints } from '@payments-admin/contract';
import type { Routes } from '../http/routing';
import { serve } from '../http/serve';
import { signOut } from './sessions';
import { logIn, passChallenge, stepUp } from './sign-in';

// Raise it with any reply that a released app cannot draw, such as a new queue or status.
const OLDEST_APP = '0.2.0';

export const sessionRoutes = serve(sessionEndpoints, {
  async readServerInfo({ context }) {
    const { timeZone, currency, demo } = context.settings;
    return { oldestApp: OLDEST_APP, timeZone, currency, demo };
  },
  readAdmin: async ({ actor }) => actor,
  logOut: ({ context, actor }) => signOut(context, actor),
});

export const signInRoutes: Routes = (api, outer) =>
  serve(
    signInEndpoints,
    {
      logIn: ({ context, body, address }) => logIn(context, body, address),
      passChallenge: ({ context, body }) => passChallenge(context, body),
      stepUp: ({ context, actor, body }) => stepUp(context, actor, body.code),
    },
    // One hook, so that the routes share one count per address.
    { onRequest: api.rateLimit({ max: 120, timeWindow: 60_000 }) },
  )(api, outer);
