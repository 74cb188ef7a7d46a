import {
  contextEntryCreationSchema,
  contextEntrySchema,
  contextEntryUpdateSchema,
  deletionSchema,
} from '@venula/domain';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, idParamsSchema } from '../http/routeSchemas.ts';
import { createRecordWriter } from '../revisions/createRecordWriter.ts';
import { describeChangeResponses, describeCreationResponses } from '../revisions/writeResponses.ts';
import {
  deleteContextEntry,
  findContextEntry,
  insertContextEntries,
  listContextEntries,
  updateContextEntry,
} from './contextQueries.ts';

const schemas = {
  list: {
    summary: 'List the context entries, newest first',
    response: { 200: z.array(contextEntrySchema), ...errorResponses },
  },
  create: {
    summary: 'Create a context entry',
    body: contextEntryCreationSchema,
    response: describeCreationResponses(contextEntrySchema),
  },
  update: {
    summary: 'Replace a context entry',
    params: idParamsSchema,
    body: contextEntryUpdateSchema,
    response: describeChangeResponses(contextEntrySchema),
  },
  delete: {
    summary: 'Delete a context entry',
    params: idParamsSchema,
    body: deletionSchema,
    response: describeChangeResponses(contextEntrySchema),
  },
};

export function registerContextRoutes(server: HttpServer, database: Database): void {
  const writeContextEntry = createRecordWriter(database, findContextEntry);

  server.get('/context', { schema: schemas.list }, ({ userId }) =>
    listContextEntries({ database, userId }),
  );

  server.post('/context', { schema: schemas.create }, ({ body }, reply) =>
    writeContextEntry(reply, {
      id: body.id,
      revision: body,
      applyChange: (account) => insertContextEntries(account, [body]),
    }),
  );

  server.put('/context/:id', { schema: schemas.update }, ({ params, body }, reply) =>
    writeContextEntry(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => updateContextEntry(account, params.id, body),
    }),
  );

  server.delete('/context/:id', { schema: schemas.delete }, ({ params, body }, reply) =>
    writeContextEntry(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => deleteContextEntry(account, params.id),
    }),
  );
}
