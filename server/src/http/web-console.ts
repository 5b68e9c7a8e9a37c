import path from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

/** Holds the page to our own server, whatever a library or a user's text might ask for. */
export function setSecurityHeaders(server: FastifyInstance): void {
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [SELF],
        // react-native-web writes its styles into the page as it runs.
        styleSrc: [SELF, "'unsafe-inline'"],
        connectSrc: [SELF, 'blob:'],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: ['blob:'],
        frameSrc: ['blob:'],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        workerSrc: [SELF],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  server.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, () => done()),
  );
}

export async function serveWebConsole(server: FastifyInstance, folder: string): Promise<void> {
  await server.register(serveStatic, { root: folder, serve: false, preCompressed: true });

  for (const url of ['/', '/app']) server.get(url, (_request, reply) => reply.redirect('/app/'));

  server.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const file = request.params['*'];
    // The build puts a hash of its content in each asset's name.
    if (file.startsWith('assets/')) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
