import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorReply, fileDownload, fileUpload, type Route } from '@freight-match/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import { version } from '../../../../package.json';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output'): object =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const binary = { type: 'string', format: 'binary' };

const audiences: Record<Route['access'], string> = {
  public: 'Needs no token.',
  account: 'For any token, also before Role Setup.',
  user: 'For cargo owners and carriers.',
  cargo: 'For cargo owners.',
  carrier: 'For carriers.',
};

const idempotencyKey = z.object({
  'Idempotency-Key': z.string().optional().describe('Repeating it returns the first result.'),
});

function describe({
  path,
  summary,
  access,
  params,
  query,
  body,
  response,
  creates,
}: Route): FastifySchema {
  const success =
    response === fileDownload
      ? { content: { 'application/octet-stream': { schema: binary } } }
      : jsonSchema(response, 'output');
  return {
    summary,
    description: audiences[access],
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(creates && { headers: jsonSchema(idempotencyKey, 'input') }),
    ...(params && { params: jsonSchema(params, 'input') }),
    ...(query && { querystring: jsonSchema(query, 'input') }),
    ...(body && { body: jsonSchema(body, 'input') }),
    ...(body === fileUpload && {
      consumes: ['multipart/form-data'],
      body: { type: 'object', required: ['file'], properties: { file: binary } },
    }),
    response: {
      [creates ? 201 : 200]: { description: 'Success', ...success },
      default: { description: 'A refusal', ...jsonSchema(errorReply, 'output') },
    },
  };
}

/** The page is at `/docs` and the document at `/docs/json`. Register it before any route. */
export async function serveDocs(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      info: { title: 'Freight Match', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.contract ? describe(config.contract) : { hide: true },
    }),
  });
  await http.register(swaggerUi, { routePrefix: '/docs' });
}
