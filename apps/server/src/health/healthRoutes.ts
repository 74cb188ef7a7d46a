import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, publicRoute } from '../http/routeSchemas.ts';

export function registerHealthRoutes(server: HttpServer, database: Database): void {
  const schema = {
    summary: 'Check that the process reaches its database',
    ...publicRoute,
    response: { 200: z.object({ status: z.literal('ok') }), ...errorResponses },
  };
  server.get('/health', { schema }, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' as const };
  });
}
