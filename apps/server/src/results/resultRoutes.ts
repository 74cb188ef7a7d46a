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
import { createRecordWriter } from '../revisions/createRecordWriter.ts';
import { describeChangeResponses, describeCreationResponses } from '../revisions/writeResponses.ts';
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
  const writeResult = createRecordWriter(database, findResult);

  server.get('/results', { schema: schemas.list }, ({ userId }) =>
    listResults({ database, userId }),
  );

  server.post('/results', { schema: schemas.create }, ({ body }, reply) => {
    const { revisionId, ...result } = body;
    return writeResult(reply, {
      id: body.id,
      revision: body,
      applyChange: (account) => appendResults(account, [result], revisionId),
    });
  });

  server.put('/results/:id', { schema: schemas.update }, ({ params, body }, reply) => {
    const { revisionId, baseRevisionId, ...result } = body;
    if (result.id !== params.id) throw new ApiError('invalid_input', 'id: differs from the path');
    return writeResult(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => updateResult(account, result, revisionId),
    });
  });

  server.delete('/results/:id', { schema: schemas.delete }, ({ params, body }, reply) =>
    writeResult(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => deleteResult(account, params.id, body.revisionId),
    }),
  );
}
