import { apiErrorSchema, idSchema } from '@venula/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

/** Part of every route's `response`. */
export const errorResponses = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

export const noContentResponses = {
  204: z.undefined().describe('No content'),
  ...errorResponses,
};

/** Marks a route as public, in the OpenAPI document and for the authentication hook. */
export const publicRoute = { security: [] };
