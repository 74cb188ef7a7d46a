import { deletionSchema, drawCreationSchema, drawSchema, drawUpdateSchema } from '@venula/domain';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, idParamsSchema } from '../http/routeSchemas.ts';
import { runConsistentRead } from '../revisions/accountTransaction.ts';
import {
  describeChangeResponses,
  describeCreationResponses,
  sendWriteOutcome,
} from '../revisions/writeResponses.ts';
import { writeRevision } from '../revisions/writeRevision.ts';
import { findDraw, listDraws } from './drawQueries.ts';
import { deleteDraw, insertDraws, updateDraw } from './drawWrites.ts';

const schemas = {
  list: {
    summary: 'List the draws with their results, newest first',
    response: { 200: z.array(drawSchema), ...errorResponses },
  },
  create: {
    summary: 'Create a draw with its results',
    body: drawCreationSchema,
    response: describeCreationResponses(drawSchema),
  },
  update: {
    summary: 'Replace a draw and its results',
    params: idParamsSchema,
    body: drawUpdateSchema,
    response: describeChangeResponses(drawSchema),
  },
  delete: {
    summary: 'Delete a draw with its results and summaries',
    params: idParamsSchema,
    body: deletionSchema,
    response: describeChangeResponses(drawSchema),
  },
};

export function registerDrawRoutes(server: HttpServer, database: Database): void {
  server.get('/draws', { schema: schemas.list }, ({ userId }) =>
    runConsistentRead(database, userId, listDraws),
  );

  server.post('/draws', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findDraw(scope, body.id),
        applyChange: (account) => insertDraws(account, [body]),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.put('/draws/:id', { schema: schemas.update }, async ({ userId, params, body }, reply) => {
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findDraw(scope, params.id),
        applyChange: (account) => updateDraw(account, params.id, body),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.delete(
    '/draws/:id',
    { schema: schemas.delete },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findDraw(scope, params.id),
          applyChange: (account) => deleteDraw(account, params.id),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );
}
