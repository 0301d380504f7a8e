import { sessionEndpoints, signInEndpoints } from '@payments-admin/contract';
import type { Routes } from '../http/routing';
import { serve } from '../http/serve';
import { signOut } from './sessions';
import { logIn, passChallenge, stepUp } from './sign-in';

export const sessionRoutes = serve(sessionEndpoints, {
  async readServerInfo({ context }) {
    const { timeZone, currency, demo } = context.settings;
    return { timeZone, currency, demo };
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
