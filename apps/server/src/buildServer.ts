import { registerAccountRoutes } from './account/accountRoutes.ts';
import { registerAuthentication } from './auth/authentication.ts';
import { registerAuthRoutes } from './auth/authRoutes.ts';
import { registerContextRoutes } from './context/contextRoutes.ts';
import { registerCustomValueRoutes } from './customValues/customValueRoutes.ts';
import type { ServerDependencies } from './dependencies.ts';
import { registerDrawRoutes } from './draws/drawRoutes.ts';
import { registerDrawSetRoutes } from './drawSets/drawSetRoutes.ts';
import { registerDrugRoutes } from './drugs/drugRoutes.ts';
import { registerHealthRoutes } from './health/healthRoutes.ts';
import { createHttpServer, type HttpServer } from './http/httpServer.ts';
import { registerOpenApi } from './http/openApi.ts';
import { registerImportRoutes } from './imports/importRoutes.ts';
import { registerMailCodeRoutes } from './mailCodes/mailCodeRoutes.ts';
import { registerOverrideRoutes } from './overrides/overrideRoutes.ts';
import { registerProfileRoutes } from './profile/profileRoutes.ts';
import { registerResultRoutes } from './results/resultRoutes.ts';
import { registerSummaryRoutes } from './summaries/summaryRoutes.ts';

/** Builds the API. It does not listen yet. */
export async function buildServer(dependencies: ServerDependencies): Promise<HttpServer> {
  const { database } = dependencies;
  const server = await createHttpServer(dependencies);
  registerAuthentication(server, database);
  await registerOpenApi(server);

  registerHealthRoutes(server, database);
  registerAuthRoutes(server, dependencies);
  registerMailCodeRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerProfileRoutes(server, database);
  registerDrawRoutes(server, database);
  registerResultRoutes(server, database);
  registerContextRoutes(server, database);
  registerCustomValueRoutes(server, database);
  registerOverrideRoutes(server, database);
  registerDrawSetRoutes(server, dependencies);
  registerSummaryRoutes(server, dependencies);
  registerDrugRoutes(server);
  await registerImportRoutes(server, dependencies);
  return server;
}

/** Builds the server of a process that only runs the worker. It serves the health check. */
export async function buildWorkerServer(dependencies: ServerDependencies): Promise<HttpServer> {
  const server = await createHttpServer(dependencies);
  registerHealthRoutes(server, dependencies.database);
  return server;
}
