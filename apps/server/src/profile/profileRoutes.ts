import { profileSchema, profileUpdateSchema } from '@venula/domain';
import type { Database } from '../database/database.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses } from '../http/routeSchemas.ts';
import { runAccountTransaction } from '../revisions/accountTransaction.ts';
import { getProfile } from './profileQueries.ts';
import { updateProfile } from './updateProfile.ts';

const response = { 200: profileSchema, ...errorResponses };

const schemas = {
  read: { summary: 'Read the profile', response },
  update: {
    summary: 'Change the given fields of the profile',
    body: profileUpdateSchema,
    response,
  },
};

export function registerProfileRoutes(server: HttpServer, database: Database): void {
  server.get('/profile', { schema: schemas.read }, ({ userId }) => getProfile(database, userId));

  server.put('/profile', { schema: schemas.update }, ({ userId, body }) =>
    runAccountTransaction(database, userId, (account) => updateProfile(account, body)),
  );
}
