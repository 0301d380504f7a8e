import swagger from '@fastify/swagger';
import { type Access, RefusalBody } from '@payments-admin/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../../package.json';
import { describeCommands } from '../platform/webhooks';
import type { Api } from './routing';

function describeAccess(access: Access | 'platform' | undefined): {
  description?: string;
  security: Record<string, []>[];
} {
  if (access === 'public') return { security: [] };
  if (access === 'platform') return { security: [{ ingestKey: [] }] };
  const description = Array.isArray(access) ? `Needs the permission ${access.join(' or ')}.` : undefined;
  return { description, security: [{ accessToken: [] }] };
}

/** Describes the routes added after it, from their own schemas. */
export async function describeRoutes(api: Api): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Payments Platform Admin', version: manifest.version },
      servers: [{ url: '/api' }],
      webhooks: describeCommands(),
      components: { securitySchemes: { accessToken: bearer, ingestKey: bearer } },
    },
    transform(document) {
      const { schema, route } = document;
      const response = { ...(schema?.response as object), '4xx': RefusalBody };
      return jsonSchemaTransform({
        ...document,
        schema: { ...schema, ...describeAccess(route.config?.access), response },
      });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' } }, async () => api.swagger());
}
