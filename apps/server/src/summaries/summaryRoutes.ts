import { summaryRequestSchema, summarySchema } from '@venula/domain';
import { enforceAttemptLimit } from '../attempts/attemptCounters.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses } from '../http/routeSchemas.ts';
import { createSummary } from './createSummary.ts';
import { listSummaries } from './summaryQueries.ts';

const schemas = {
  list: {
    summary: 'List the stored summaries, newest first',
    response: { 200: summarySchema.array(), ...errorResponses },
  },
  create: {
    summary: 'Generate the summary of a draw',
    description: 'It replaces the stored summary of the same draw, depth and language.',
    body: summaryRequestSchema,
    response: { 201: summarySchema, ...errorResponses },
  },
};

export function registerSummaryRoutes(server: HttpServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.get('/summaries', { schema: schemas.list }, ({ userId }) =>
    listSummaries({ database, userId }),
  );

  server.post('/summaries', { schema: schemas.create }, async ({ userId, body }, reply) => {
    await enforceAttemptLimit(dependencies, 'summaryByUser', userId);
    return reply.code(201).send(await createSummary(dependencies, userId, body));
  });
}
