import helmet from '@fastify/helmet';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ApiError } from './apiError.ts';
import { handleError } from './handleError.ts';

/** The time that a client has to send a request. An upload on a mobile network needs minutes. */
export const REQUEST_TIMEOUT_MS = 5 * 60_000;
/** Fits a draw of 500 results with every text at its maximum length. */
const BODY_LIMIT_BYTES = 2 * 1024 * 1024;

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpServerOptions {
  logger: FastifyBaseLogger;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  /** Registers plugins whose hooks run before authentication, such as CORS. */
  registerPlugins?: (server: HttpServer) => Promise<void>;
}

/** Creates a server with validation, error handling and the access log, and without routes. */
export async function createHttpServer(options: HttpServerOptions): Promise<HttpServer> {
  const server = Fastify({
    loggerInstance: options.logger,
    // Fastify's own lines hold the URL, and with it search text and lab value ids.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during a shutdown is still served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    // A connection that stayed open would delay the shutdown until its keep-alive timeout.
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const { statusCode, elapsedTime } = reply;
    const durationMs = Math.round(elapsedTime);
    request.log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'Request served');
    done();
  });

  await server.register(helmet);
  await options.registerPlugins?.(server);
  return server;
}
