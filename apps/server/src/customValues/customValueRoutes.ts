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
import { createRecordWriter } from '../revisions/createRecordWriter.ts';
import { describeChangeResponses, describeCreationResponses } from '../revisions/writeResponses.ts';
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
  const writeCustomValue = createRecordWriter(database, findCustomValue);

  server.get('/custom-values', { schema: schemas.list }, ({ userId }) =>
    listCustomValues({ database, userId }),
  );

  server.post('/custom-values', { schema: schemas.create }, ({ body }, reply) =>
    writeCustomValue(reply, {
      id: body.id,
      revision: body,
      applyChange: (account) => insertCustomValues(account, [body]),
    }),
  );

  server.put('/custom-values/:id', { schema: schemas.update }, ({ params, body }, reply) =>
    writeCustomValue(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => updateCustomValue(account, params.id, body),
    }),
  );

  server.delete('/custom-values/:id', { schema: schemas.delete }, ({ params, body }, reply) =>
    writeCustomValue(reply, {
      id: params.id,
      revision: body,
      applyChange: (account) => deleteCustomValue(account, params.id, body.revisionId),
    }),
  );
}
