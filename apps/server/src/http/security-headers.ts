import type { FastifyInstance } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';

type Directives = Record<string, string[]>;

const SELF = "'self'";
const NONE = "'none'";

/** Photos, videos and signatures are shown from the device's own store. */
const ON_DEVICE = ['blob:', 'data:'];

/** A tile address may spread over subdomains, as in `https://{s}.tiles.example/{z}/{x}/{y}.png`. */
function originOfTiles(mapTileUrl: string): string {
  return new URL(mapTileUrl).origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*');
}

function appPolicy(mapTileUrl: string | null): Directives {
  return {
    defaultSrc: [NONE],
    // The barcode scanner is WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    // react-native-web and Leaflet write their styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, ...ON_DEVICE, ...(mapTileUrl ? [originOfTiles(mapTileUrl)] : [])],
    mediaSrc: [SELF, ...ON_DEVICE],
    // 'self' covers the live channel's WebSocket.
    connectSrc: [SELF, ...ON_DEVICE],
    // A report is printed from a frame.
    frameSrc: [SELF, 'blob:'],
    workerSrc: [SELF],
    manifestSrc: [SELF],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  };
}

/** Whatever an uploaded file holds, a browser that opens it can run and load nothing. */
const apiPolicy: Directives = {
  defaultSrc: [NONE],
  frameAncestors: [NONE],
  sandbox: ['allow-downloads'],
};

/** These matter only to pages, which `apiPolicy` sandboxes. Omitting them saves 186 bytes a reply. */
const withoutPageHeaders = {
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} satisfies HelmetOptions;

function createHeaderMiddleware(
  directives: Directives,
  overrides?: typeof withoutPageHeaders,
): ReturnType<typeof helmet> {
  return helmet({
    ...overrides,
    contentSecurityPolicy: { useDefaults: false, directives },
    // Tile servers refuse requests that do not say which site they come from.
    referrerPolicy: { policy: 'strict-origin' },
    // The organisation's other hosts are not this server's to rule on.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}

export function sendSecurityHeaders(app: FastifyInstance, mapTileUrl: string | null): void {
  const forApi = createHeaderMiddleware(apiPolicy, withoutPageHeaders);
  const forApp = createHeaderMiddleware(appPolicy(mapTileUrl));

  app.addHook('onRequest', (request, reply, done) => {
    const setHeaders = request.routeOptions.url?.startsWith('/api/') ? forApi : forApp;
    setHeaders(request.raw, reply.raw, () => done());
  });
}
