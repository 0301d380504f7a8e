import {
  AdminUser,
  LoginReply,
  LoginRequest,
  MfaRequest,
  ServerInfo,
  Session,
  StepUpReply,
  StepUpRequest,
} from '@payments-admin/contract';
import type { Routes } from '../http/routing';
import { signOut } from './sessions';
import { logIn, passChallenge, stepUp } from './sign-in';

export const authRoutes: Routes = (api, context) => {
  // One hook, so that the routes share one count per address.
  const onRequest = api.rateLimit({ max: 120, timeWindow: 60_000 });

  api.get('/info', { config: { access: 'public' }, schema: { response: { 200: ServerInfo } } }, async () => {
    const { timeZone, currency, demo } = context.settings;
    return { timeZone, currency, demo };
  });

  api.post(
    '/auth/login',
    {
      config: { access: 'public' },
      onRequest,
      schema: { body: LoginRequest, response: { 200: LoginReply } },
    },
    ({ body, ip }) => logIn(context, body, ip),
  );

  api.post(
    '/auth/mfa',
    { config: { access: 'public' }, onRequest, schema: { body: MfaRequest, response: { 200: Session } } },
    ({ body }) => passChallenge(context, body),
  );

  api.post(
    '/auth/stepup',
    {
      config: { access: 'admin' },
      onRequest,
      schema: { body: StepUpRequest, response: { 200: StepUpReply } },
    },
    ({ actor, body }) => stepUp(context, actor, body.code),
  );

  api.get(
    '/auth/me',
    { config: { access: 'admin' }, schema: { response: { 200: AdminUser } } },
    async ({ actor }) => actor,
  );

  api.post('/auth/logout', { config: { access: 'admin' } }, async ({ actor }, reply) => {
    await signOut(context, actor);
    return reply.status(204).send();
  });
};
