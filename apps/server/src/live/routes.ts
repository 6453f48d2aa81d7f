import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { createBatcher } from './batcher';
import { deliverEvents } from './deliver';
import type { LiveEvent } from './events';
import { serveSocket } from './socket';
import type { Viewer } from './viewers';

export function liveRoutes(app: FastifyInstance, services: Services): void {
  const viewers = new Set<Viewer>();

  const deliveries = createBatcher<LiveEvent>({
    handle: (events) => deliverEvents(services.db, [...viewers], events),
    onError(err) {
      services.log.warn({ err }, 'live events were not delivered');
      // Devices sync when they reconnect, and so catch up on what they missed.
      for (const { socket } of viewers) socket.terminate();
    },
  });
  services.bus.subscribe(deliveries.add);
  app.addHook('onClose', deliveries.drained);

  app.get('/api/live', { websocket: true, config: { access: 'public' } }, (socket) => {
    serveSocket(services, viewers, socket);
  });
}
