import type { FastifyInstance } from 'fastify';

/** Many clients label every request as JSON, and Fastify refuses an empty one that is so labelled. */
export function allowEmptyBodies(server: FastifyInstance): void {
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    const isUpload = headers['content-type']?.startsWith('multipart/');
    if (!hasBody && !isUpload) delete headers['content-type'];
    done();
  });
}
