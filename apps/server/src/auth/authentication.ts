import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/apiError.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { resumeSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Empty on a public route. */
    userId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

/** Requires a session, before the body is read, on every route that is not a `publicRoute`. */
export function registerAuthentication(server: HttpServer, database: Database): void {
  server.decorateRequest('userId', '');
  server.addHook('onRequest', async (request) => {
    const isPublic = request.routeOptions.schema?.security?.length === 0;
    if (isPublic || request.is404) return;

    const userId = await resumeSession(database, getBearerToken(request));
    if (!userId) throw new ApiError('unauthorized', 'The token is unknown or has expired');
    request.userId = userId;
  });
}
