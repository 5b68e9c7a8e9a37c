import swagger from '@fastify/swagger';
import type { Endpoint } from '@paband/core/api/endpoint';
import { problemShape } from '@paband/core/api/shapes';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import manifest from '../../package.json';

function contentOf(schemas: Record<string, object | undefined>): object {
  const given = Object.entries(schemas).filter(([, schema]) => schema);
  return Object.fromEntries(given.map(([mediaType, schema]) => [mediaType, { schema }]));
}

function bodyOf({ body, upload }: Endpoint): object | undefined {
  if (!body && !upload) return undefined;
  return {
    content: contentOf({
      'application/json': body && convertSchema(body),
      'multipart/form-data': upload && {
        type: 'object',
        properties: mapValues(upload, description => ({ description })),
      },
    }),
  };
}

function successOf({ response, download, creates }: Endpoint): object {
  if (!response && !download) return { 204: { description: 'Done', type: 'null' } };
  const content = contentOf({
    ...Object.fromEntries((download ?? []).map(mediaType => [mediaType, {}])),
    'application/json': response && convertSchema(response),
  });
  return { [creates ? 201 : 200]: { description: 'Done', content } };
}

function describe(endpoint: Endpoint): FastifySchema {
  const { summary, allow, path, params, query } = endpoint;
  const refusal = contentOf({ 'application/problem+json': convertSchema(problemShape) });
  return {
    summary,
    description: `Allowed: ${allow === 'anyone' ? allow : allow.join(', ')}.`,
    tags: path.split('/').slice(1, 2),
    security: allow === 'anyone' ? [] : [{ bearer: [] }],
    params: params && convertSchema(params),
    querystring: query && convertSchema(query),
    body: bodyOf(endpoint),
    response: { ...successOf(endpoint), default: { description: 'Refused', content: refusal } },
  };
}

/** Serves the API's description at /openapi.json. Register it before the routes. */
export async function serveOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Paband', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => {
      const endpoint = route.config?.endpoint;
      return { url, schema: endpoint ? describe(endpoint) : { hide: true } };
    },
  });
  server.get('/openapi.json', () => server.swagger());
}
