import multipart from '@fastify/multipart';
import { idSchema, importStatusSchema } from '@venula/domain';
import { z } from 'zod';
import { enforceAttemptLimit } from '../attempts/attemptCounters.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, idParamsSchema, noContentResponses } from '../http/routeSchemas.ts';
import { runAccountTransaction } from '../revisions/accountTransaction.ts';
import { createImport } from './createImport.ts';
import { deleteImports } from './importCleanup.ts';
import { findImportStatus } from './importQueries.ts';
import { MULTIPART_LIMITS, readUploadedFiles } from './uploadedFiles.ts';

const schemas = {
  create: {
    summary: 'Upload a report for extraction',
    description: 'The body is multipart/form-data with PDFs or images in the field `files`.',
    response: { 202: z.object({ id: idSchema }), ...errorResponses },
  },
  read: {
    summary: 'Read the state, progress and candidates of an import',
    params: idParamsSchema,
    response: { 200: importStatusSchema, ...errorResponses },
  },
  delete: {
    summary: 'Cancel an import, or discard its candidates',
    params: idParamsSchema,
    response: noContentResponses,
  },
};

export async function registerImportRoutes(
  server: HttpServer,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database, importQueue } = dependencies;
  await server.register(multipart, { limits: MULTIPART_LIMITS });

  server.post('/imports', { schema: schemas.create }, async (request, reply) => {
    await enforceAttemptLimit(dependencies, 'importByUser', request.userId);
    const id = await createImport(dependencies, request.userId, readUploadedFiles(request));
    return reply.code(202).send({ id });
  });

  server.get('/imports/:id', { schema: schemas.read }, async ({ userId, params }) => {
    const status = await findImportStatus({ database, userId }, params.id);
    if (!status) throw new ApiError('not_found', 'No such import');
    return status;
  });

  server.delete('/imports/:id', { schema: schemas.delete }, async ({ userId, params }, reply) => {
    const deletedCount = await runAccountTransaction(database, userId, (account) =>
      deleteImports(account, importQueue, params.id),
    );
    if (deletedCount === 0) throw new ApiError('not_found', 'No such import');
    return reply.code(204).send();
  });
}
