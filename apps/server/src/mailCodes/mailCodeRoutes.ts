import {
  emailVerificationRequestSchema,
  emailVerificationSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
} from '@venula/domain';
import { enforceAttemptLimit } from '../attempts/attemptCounters.ts';
import { getIpSubject } from '../attempts/ipSubject.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { HttpServer } from '../http/httpServer.ts';
import { noContentResponses, publicRoute } from '../http/routeSchemas.ts';
import { confirmEmailVerification, requestEmailVerification } from './emailVerification.ts';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.ts';

const schemas = {
  requestVerification: {
    summary: 'Mail a verification code, optionally to a corrected address',
    body: emailVerificationRequestSchema.nullish(),
    response: noContentResponses,
  },
  confirmVerification: {
    summary: 'Verify the address with the mailed code',
    body: emailVerificationSchema,
    response: noContentResponses,
  },
  requestReset: {
    summary: 'Mail a reset code, if an account has verified the address',
    ...publicRoute,
    body: passwordResetRequestSchema,
    response: noContentResponses,
  },
  confirmReset: {
    summary: 'Set a new password with the mailed code, and end every session',
    ...publicRoute,
    body: passwordResetSchema,
    response: noContentResponses,
  },
};

export function registerMailCodeRoutes(server: HttpServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.post(
    '/auth/email-verification',
    { schema: schemas.requestVerification },
    async ({ userId, body }, reply) => {
      await enforceAttemptLimit(dependencies, 'verificationMailByUser', userId);
      await requestEmailVerification(dependencies, userId, body?.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/email-verification/confirm',
    { schema: schemas.confirmVerification },
    async ({ userId, body }, reply) => {
      await confirmEmailVerification(database, userId, body.code);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/password-reset',
    { schema: schemas.requestReset },
    async ({ ip, body }, reply) => {
      await enforceAttemptLimit(dependencies, 'passwordResetByIp', getIpSubject(ip));
      await enforceAttemptLimit(dependencies, 'passwordResetMailByEmail', body.email);
      requestPasswordReset(dependencies, body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/password-reset/confirm',
    { schema: schemas.confirmReset },
    async ({ ip, body }, reply) => {
      await enforceAttemptLimit(dependencies, 'passwordResetByIp', getIpSubject(ip));
      await confirmPasswordReset(database, body);
      return reply.code(204).send();
    },
  );
}
