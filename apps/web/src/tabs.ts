import type { ShelfNews, Tabs } from '@fsc/client/platform';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('field-service');
  return {
    exclusive: (name, work) => navigator.locks.request(name, work),
    // oxlint-disable-next-line unicorn/require-post-message-target-origin -- a channel has none
    announce: (news) => channel.postMessage(news),
    listen(listener) {
      const onMessage = ({ data }: MessageEvent<ShelfNews>): void => listener(data);
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
  };
}
