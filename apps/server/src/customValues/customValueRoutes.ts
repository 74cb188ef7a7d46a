import {
  customLabValueCreationSchema,
  customLabValueSchema,
  customLabValueUpdateSchema,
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
import { findCustomValue, listCustomValues } from './customValueQueries.ts';
import { deleteCustomValue, insertCustomValues, updateCustomValue } from './customValueWrites.ts';

const schemas = {
  list: {
    summary: 'List the custom lab values',
    response: { 200: z.array(customLabValueSchema), ...errorResponses },
  },
  create: {
    summary: 'Create a custom lab value',
    body: customLabValueCreationSchema,
    response: describeCreationResponses(customLabValueSchema),
  },
  update: {
    summary: 'Replace a custom lab value',
    params: idParamsSchema,
    body: customLabValueUpdateSchema,
    response: describeChangeResponses(customLabValueSchema),
  },
  delete: {
    summary: 'Delete a custom lab value with its results',
    params: idParamsSchema,
    body: deletionSchema,
    response: describeChangeResponses(customLabValueSchema),
  },
};

export function registerCustomValueRoutes(server: HttpServer, database: Database): void {
  server.get('/custom-values', { schema: schemas.list }, ({ userId }) =>
    listCustomValues({ database, userId }),
  );

  server.post('/custom-values', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findCustomValue(scope, body.id),
        applyChange: (account) => insertCustomValues(account, [body]),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.put(
    '/custom-values/:id',
    { schema: schemas.update },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findCustomValue(scope, params.id),
          applyChange: (account) => updateCustomValue(account, params.id, body),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );

  server.delete(
    '/custom-values/:id',
    { schema: schemas.delete },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findCustomValue(scope, params.id),
          applyChange: (account) => deleteCustomValue(account, params.id, body.revisionId),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );
}
