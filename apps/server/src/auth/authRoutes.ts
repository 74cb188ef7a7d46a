import { credentialsSchema, registrationSchema, sessionSchema } from '@venula/domain';
import { enforceAttemptLimit } from '../attempts/attemptCounters.ts';
import { getIpSubject } from '../attempts/ipSubject.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { errorResponses, noContentResponses, publicRoute } from '../http/routeSchemas.ts';
import { getBearerToken } from './authentication.ts';
import { deleteSession } from './sessions.ts';
import { logInUser, registerUser } from './signIn.ts';

const schemas = {
  register: {
    summary: 'Create an account and sign in',
    ...publicRoute,
    body: registrationSchema,
    response: { 201: sessionSchema, ...errorResponses },
  },
  login: {
    summary: 'Sign in',
    ...publicRoute,
    body: credentialsSchema,
    response: { 200: sessionSchema, ...errorResponses },
  },
  logout: { summary: 'End the current session', response: noContentResponses },
};

export function registerAuthRoutes(server: HttpServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.post('/auth/register', { schema: schemas.register }, async ({ ip, body }, reply) => {
    await enforceAttemptLimit(dependencies, 'registrationByIp', getIpSubject(ip));
    const session = await registerUser(dependencies, body);
    return reply.code(201).send(session);
  });

  server.post('/auth/login', { schema: schemas.login }, async ({ ip, body }) => {
    const ipSubject = getIpSubject(ip);
    // In this order, so that an attempt refused for its IP address does not count against the owner.
    await enforceAttemptLimit(dependencies, 'loginByIp', ipSubject);
    await enforceAttemptLimit(dependencies, 'loginByEmailAndIp', body.email, ipSubject);
    await enforceAttemptLimit(dependencies, 'loginByEmail', body.email);
    return logInUser(database, body, ipSubject);
  });

  server.post('/auth/logout', { schema: schemas.logout }, async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    return reply.code(204).send();
  });
}
