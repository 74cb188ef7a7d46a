import { deletionSchema, drawCreationSchema, drawSchema, drawUpdateSchema } from '@venula/domain';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, idParamsSchema } from '../http/routeSchemas.ts';
import { runConsistentRead } from '../revisions/accountTransaction.ts';
import { createRecordWriter } from '../revisions/createRecordWriter.ts';
import { describeChangeResponses, describeCreationResponses } from '../revisions/writeResponses.ts';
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
  const writeDraw = createRecordWriter(database, findDraw);

  server.get('/draws', { schema: schemas.list }, ({ userId }) =>
    runConsistentRead(database, userId, listDraws),
  );

  server.post('/draws', { schema: schemas.create }, ({ body }, reply) =>
    writeDraw(reply, {
      id: body.id,
      revision: body,
      applyChange: (account) => insertDraws(account, [body]),
    }),
  );

  server.put('/draws/:id', { schema: schemas.update }, ({ params, body }, reply) =>
    writeDraw(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => updateDraw(account, params.id, body),
    }),
  );

  server.delete('/draws/:id', { schema: schemas.delete }, ({ params, body }, reply) =>
    writeDraw(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => deleteDraw(account, params.id),
    }),
  );
}
