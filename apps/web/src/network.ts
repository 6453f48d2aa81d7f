import type { Network } from '@fsc/client/platform';

declare global {
  interface Navigator {
    /** Only browsers on Android say what kind of connection they have. */
    connection?: { type?: string };
  }
}

export const network: Network = {
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;

    function tell(): void {
      listener({ connected: navigator.onLine, metered: navigator.connection?.type === 'cellular' });
    }

    addEventListener('online', tell, { signal });
    addEventListener('offline', tell, { signal });
    document.addEventListener('visibilitychange', tell, { signal });
    tell();
    return () => watching.abort();
  },
};
