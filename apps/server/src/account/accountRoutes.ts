import { accountSnapshotSchema } from '@venula/domain';
import { deleteAttemptCounters } from '../attempts/attemptCounters.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, noContentResponses } from '../http/routeSchemas.ts';
import { deleteImports } from '../imports/importCleanup.ts';
import { runAccountTransaction } from '../revisions/accountTransaction.ts';
import { readSnapshotJson, sendSnapshotJson } from './accountSnapshot.ts';

const schemas = {
  read: {
    summary: "Read all of the user's data",
    response: { 200: accountSnapshotSchema, ...errorResponses },
  },
  delete: { summary: 'Delete the account and all of its data', response: noContentResponses },
};

export function registerAccountRoutes(
  server: HttpServer,
  { database, importQueue }: ServerDependencies,
): void {
  server.get('/account', { schema: schemas.read }, async ({ userId }, reply) =>
    sendSnapshotJson(reply, await readSnapshotJson({ database, userId })),
  );

  server.delete('/account', { schema: schemas.delete }, async ({ userId }, reply) => {
    await runAccountTransaction(database, userId, async (account) => {
      // Jobs and attempt counters have no foreign key. Every other row is deleted by cascade.
      await deleteImports(account, importQueue);
      await deleteAttemptCounters(account.database, [userId, account.profile.email]);
      await account.database.deleteFrom('users').where('id', '=', userId).execute();
    });
    return reply.code(204).send();
  });
}
