import type { z } from 'zod';
import { noContentResponses } from '../http/routeSchemas.ts';

/** The responses of a PUT or DELETE that goes through `writeRevision`. */
export function describeChangeResponses(recordSchema: z.ZodType): Record<string, z.ZodType> {
  return { 200: recordSchema, ...noContentResponses };
}

/** The responses of a POST that goes through `writeRevision`. A replay answers 200 or 204. */
export function describeCreationResponses(recordSchema: z.ZodType): Record<string, z.ZodType> {
  return { 201: recordSchema, ...describeChangeResponses(recordSchema) };
}
