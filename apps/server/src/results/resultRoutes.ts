import {
  deletionSchema,
  drawResultCreationSchema,
  drawResultSchema,
  drawResultUpdateSchema,
} from '@venula/domain';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, idParamsSchema } from '../http/routeSchemas.ts';
import {
  describeChangeResponses,
  describeCreationResponses,
  sendWriteOutcome,
} from '../revisions/writeResponses.ts';
import { writeRevision } from '../revisions/writeRevision.ts';
import { findResult, listResults } from './resultQueries.ts';
import { appendResults, deleteResult, updateResult } from './resultWrites.ts';

const schemas = {
  list: {
    summary: 'List the results of all draws',
    response: { 200: z.array(drawResultSchema), ...errorResponses },
  },
  create: {
    summary: 'Append a result to a draw',
    body: drawResultCreationSchema,
    response: describeCreationResponses(drawResultSchema),
  },
  update: {
    summary: 'Replace a result',
    params: idParamsSchema,
    body: drawResultUpdateSchema,
    response: describeChangeResponses(drawResultSchema),
  },
  delete: {
    summary: 'Delete a result',
    params: idParamsSchema,
    body: deletionSchema,
    response: describeChangeResponses(drawResultSchema),
  },
};

export function registerResultRoutes(server: HttpServer, database: Database): void {
  server.get('/results', { schema: schemas.list }, ({ userId }) =>
    listResults({ database, userId }),
  );

  server.post('/results', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const { revisionId, ...result } = body;
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findResult(scope, body.id),
        applyChange: (account) => appendResults(account, [result], revisionId),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.put(
    '/results/:id',
    { schema: schemas.update },
    async ({ userId, params, body }, reply) => {
      const { revisionId, baseRevisionId, ...result } = body;
      if (result.id !== params.id) throw new ApiError('invalid_input', 'id: differs from the path');
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findResult(scope, params.id),
          applyChange: (account) => updateResult(account, result, revisionId),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );

  server.delete(
    '/results/:id',
    { schema: schemas.delete },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findResult(scope, params.id),
          applyChange: (account) => deleteResult(account, params.id, body.revisionId),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );
}
