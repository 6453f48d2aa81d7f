import type { FastifyInstance } from 'fastify';
import { filePaths } from './file-paths';
import { authPaths, commandPaths, readPaths } from './paths';
import { replies, reply } from './replies';
import { reportPaths } from './report-paths';

const document = {
  openapi: '3.1.0',
  info: { title: 'Field Service Complaint', version: '1' },
  servers: [{ url: '/' }],
  security: [{ accessToken: [] }],
  paths: { ...authPaths, ...readPaths, ...commandPaths, ...filePaths, ...reportPaths },
  components: {
    securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    schemas: replies,
    responses: {
      Problem: {
        description: 'A refusal',
        content: { 'application/problem+json': { schema: reply('Problem') } },
      },
    },
  },
};

export function openApiRoutes(app: FastifyInstance): void {
  app.get('/api/openapi.json', { config: { access: 'public' } }, () => document);
}
