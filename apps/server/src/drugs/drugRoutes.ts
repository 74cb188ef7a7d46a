import { drugSchema, languageSchema, MAX_CONTEXT_TEXT_LENGTH } from '@venula/domain';
import { z } from 'zod';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses } from '../http/routeSchemas.ts';
import { searchDrugs } from './searchDrugs.ts';

const searchSchema = {
  summary: 'Suggest active ingredients for a name or a brand name, best match first',
  querystring: z.object({
    q: z.string().max(MAX_CONTEXT_TEXT_LENGTH),
    language: languageSchema.default('en'),
  }),
  response: { 200: drugSchema.array(), ...errorResponses },
};

export function registerDrugRoutes(server: HttpServer): void {
  server.get('/drugs', { schema: searchSchema }, ({ query }) =>
    searchDrugs(query.q, query.language),
  );
}
