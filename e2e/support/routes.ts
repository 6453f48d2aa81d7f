import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createServer } from '@fsc/server/server';
import { onTestFinished } from 'vitest';

/** A server for the length of one test, together with every route that was registered on it. */
export async function serverWithRoutes(services) {
  const routes = [];
  const listen = ({ fastify }) => fastify.addHook('onRoute', (route) => void routes.push(route));
  subscribe('fastify.initialization', listen);
  const app = await createServer(services);
  unsubscribe('fastify.initialization', listen);
  onTestFinished(() => app.close());
  return { app, routes: routes.filter(({ method }) => method !== 'HEAD') };
}
