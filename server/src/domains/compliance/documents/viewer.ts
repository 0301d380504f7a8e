import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import { VIEWER_PATH } from '@payments-admin/contract';
import type { FastifyInstance } from 'fastify';
import { VIEWER_CSS, VIEWER_HTML, VIEWER_SCRIPT } from './viewer-page';

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

// The legacy build also runs in the web views of older phones.
const PDFJS_FOLDERS = { build: 'legacy/build', cmaps: 'cmaps', standard_fonts: 'standard_fonts' };

const OWN_FILES = [
  ['', 'text/html', VIEWER_HTML],
  ['viewer.css', 'text/css', VIEWER_CSS],
  ['viewer.js', 'text/javascript', VIEWER_SCRIPT],
] as const;

const CONTENT_POLICY = [
  "default-src 'none'",
  // Lets pdf.js decode JPEG 2000 scans with WebAssembly. JavaScript's `eval` stays forbidden.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "connect-src 'self'",
  "font-src 'self'",
  'img-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** Serves the page that draws case documents. It is public because it holds no data: the app hands it the bytes. */
export async function serveDocumentViewer(app: FastifyInstance): Promise<void> {
  await app.register(compress, { encodings: ['gzip'] });
  app.addHook('onRequest', async (_request, reply) => {
    void reply.headers({
      'content-security-policy': CONTENT_POLICY,
      // In a sandboxed frame, the page's own files count as another origin's.
      'access-control-allow-origin': '*',
    });
  });

  for (const [name, type, text] of OWN_FILES) {
    app.get(VIEWER_PATH + name, (_request, reply) => reply.type(`${type}; charset=utf-8`).send(text));
  }
  for (const [name, folder] of Object.entries(PDFJS_FOLDERS)) {
    await app.register(fastifyStatic, {
      root: join(PDFJS, folder),
      prefix: `${VIEWER_PATH}${name}/`,
      decorateReply: false,
    });
  }
}
