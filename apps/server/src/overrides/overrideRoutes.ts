import {
  deletionSchema,
  labValueIdSchema,
  rangeOverrideCreationSchema,
  rangeOverrideSchema,
  rangeOverrideUpdateSchema,
} from '@venula/domain';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses } from '../http/routeSchemas.ts';
import { createRecordWriter } from '../revisions/createRecordWriter.ts';
import { describeChangeResponses, describeCreationResponses } from '../revisions/writeResponses.ts';
import {
  deleteOverride,
  findOverride,
  insertOverrides,
  listOverrides,
  updateOverride,
} from './overrideQueries.ts';

const paramsSchema = z.object({ labValueId: labValueIdSchema });

const schemas = {
  list: {
    summary: 'List the range overrides',
    response: { 200: z.array(rangeOverrideSchema), ...errorResponses },
  },
  create: {
    summary: 'Override the range of a catalogue value',
    body: rangeOverrideCreationSchema,
    response: describeCreationResponses(rangeOverrideSchema),
  },
  update: {
    summary: 'Replace an override',
    params: paramsSchema,
    body: rangeOverrideUpdateSchema,
    response: describeChangeResponses(rangeOverrideSchema),
  },
  delete: {
    summary: 'Restore the default range',
    params: paramsSchema,
    body: deletionSchema,
    response: describeChangeResponses(rangeOverrideSchema),
  },
};

export function registerOverrideRoutes(server: HttpServer, database: Database): void {
  const writeOverride = createRecordWriter(database, findOverride);

  server.get('/overrides', { schema: schemas.list }, ({ userId }) =>
    listOverrides({ database, userId }),
  );

  server.post('/overrides', { schema: schemas.create }, ({ body }, reply) =>
    writeOverride(reply, {
      id: body.labValueId,
      revision: body,
      applyChange: (account) => insertOverrides(account, [body]),
    }),
  );

  server.put('/overrides/:labValueId', { schema: schemas.update }, ({ params, body }, reply) =>
    writeOverride(reply, {
      id: params.labValueId,
      revision: body,
      applyChange: (account) => updateOverride(account, params.labValueId, body),
    }),
  );

  server.delete('/overrides/:labValueId', { schema: schemas.delete }, ({ params, body }, reply) =>
    writeOverride(reply, {
      id: params.labValueId,
      revision: body,
      applyChange: (account) => deleteOverride(account, params.labValueId),
    }),
  );
}
