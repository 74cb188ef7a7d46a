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
import {
  describeChangeResponses,
  describeCreationResponses,
  sendWriteOutcome,
} from '../revisions/writeResponses.ts';
import { writeRevision } from '../revisions/writeRevision.ts';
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
  server.get('/overrides', { schema: schemas.list }, ({ userId }) =>
    listOverrides({ database, userId }),
  );

  server.post('/overrides', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const outcome = await writeRevision(
      { database, userId },
      {
        revision: body,
        findRecord: (scope) => findOverride(scope, body.labValueId),
        applyChange: (account) => insertOverrides(account, [body]),
      },
    );
    return sendWriteOutcome(reply, outcome);
  });

  server.put(
    '/overrides/:labValueId',
    { schema: schemas.update },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findOverride(scope, params.labValueId),
          applyChange: (account) => updateOverride(account, params.labValueId, body),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );

  server.delete(
    '/overrides/:labValueId',
    { schema: schemas.delete },
    async ({ userId, params, body }, reply) => {
      const outcome = await writeRevision(
        { database, userId },
        {
          revision: body,
          findRecord: (scope) => findOverride(scope, params.labValueId),
          applyChange: (account) => deleteOverride(account, params.labValueId),
        },
      );
      return sendWriteOutcome(reply, outcome);
    },
  );
}
