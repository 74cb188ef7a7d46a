import { accountSnapshotSchema, drawSetSchema } from '@venula/domain';
import { readSnapshotJson, sendSnapshotJson } from '../account/accountSnapshot.ts';
import { enforceAttemptLimit } from '../attempts/attemptCounters.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses } from '../http/routeSchemas.ts';
import { runAccountTransaction } from '../revisions/accountTransaction.ts';
import { assertDrawSetSize, DRAW_SET_BODY_LIMIT_BYTES } from './drawSetSize.ts';
import { saveDrawSet } from './saveDrawSet.ts';

const schema = {
  summary: 'Save a confirmed import in one transaction',
  body: drawSetSchema,
  response: { 201: accountSnapshotSchema, ...errorResponses },
};

export function registerDrawSetRoutes(server: HttpServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.post(
    '/draw-sets',
    {
      schema,
      bodyLimit: DRAW_SET_BODY_LIMIT_BYTES,
      onRequest: async ({ userId }) => enforceAttemptLimit(dependencies, 'drawSetByUser', userId),
      preValidation: (request, _reply, done) => {
        assertDrawSetSize(request.body);
        done();
      },
    },
    async ({ userId, body }, reply) => {
      const snapshotJson = await runAccountTransaction(database, userId, async (account) => {
        await saveDrawSet(account, body);
        return readSnapshotJson(account);
      });
      return sendSnapshotJson(reply.code(201), snapshotJson);
    },
  );
}
