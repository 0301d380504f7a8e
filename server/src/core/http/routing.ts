import type { Access } from '@payments-admin/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import type { Actor } from '../sessions/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access | 'platform';
  }
  interface FastifyRequest {
    /** Set on every route that needs an admin. */
    actor: Actor;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void;
