/**
 * Runs in the service worker, and routes the page's background requests past it. In Chromium, a
 * request that reaches the old worker as it stops delays a new release by up to five minutes.
 */

/** Chromium requests the icon again after each navigation. */
const NETWORK_ONLY_PATHS = ['/api/*', '/icon.svg'];

interface RouterRule {
  condition: { urlPattern: string };
  source: 'network';
}

interface InstallEvent extends Event {
  /** Missing in browsers without the Static Routing API. */
  addRoutes?: (rule: RouterRule) => Promise<void>;
}

function addNetworkRoutes(event: InstallEvent): void {
  for (const urlPattern of NETWORK_ONLY_PATHS) {
    void event.addRoutes?.({ condition: { urlPattern }, source: 'network' });
  }
}

addEventListener('install', addNetworkRoutes);
