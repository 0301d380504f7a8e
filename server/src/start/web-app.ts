import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../core/refusal';

// The installed bundle lies as deep in the package as this file does.
const WEB_BUILD = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

// The build puts a hash of the content in these files' names.
const FINGERPRINTED = /[.-][0-9a-f]{32}\b/;

/** Serves the web build, and its page for any link into the app. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(WEB_BUILD);
  if (isBuilt) {
    await app.register(compress, { encodings: ['gzip'] });
    await app.register(fastifyStatic, { root: WEB_BUILD, dotfiles: 'ignore', cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      const isLasting =
        FINGERPRINTED.test(request.url) && !String(reply.getHeader('content-type')).includes('html');
      void reply.header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!isBuilt || !isPage) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
