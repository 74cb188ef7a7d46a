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
import {
  describeChangeResponses,
  describeCreationResponses,
  sendWriteOutcome,
} from '../revisions/writeResponses.ts';
import { writeRevision } from '../revisions/writeRevision.ts';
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
  server.get('/context', { schema: schemas.list }, ({ userId }) =>
    listContextEntries({ database, userId }),
  );

  server.post('/context', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findContextEntry(scope, body.id),
        applyChange: (account) => insertContextEntries(account, [body]),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.put(
    '/context/:id',
    { schema: schemas.update },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findContextEntry(scope, params.id),
          applyChange: (account) => updateContextEntry(account, params.id, body),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );

  server.delete(
    '/context/:id',
    { schema: schemas.delete },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findContextEntry(scope, params.id),
          applyChange: (account) => deleteContextEntry(account, params.id),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );
}
