import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

/** A page that needs another content policy, such as the document viewer, sets its own header. */
export function addSecurityHeaders(app: FastifyInstance): void {
  void app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // The operator's other subdomains are not ours to pin.
    strictTransportSecurity: { includeSubDomains: false },
    // The content policy covers framing, and a page can replace that.
    xFrameOptions: false,
    // The sandboxed viewer has no origin of its own, and nothing here is fetched with cookies.
    crossOriginResourcePolicy: false,
    // Browsers warn of these two on a demo that is reached over plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}
