import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const LOOK_EVERY_MS = 50;

/** Gives a function that stops listening, and ends each connection once its answer is out. */
export function prepareDrain(server: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  // Node looks for idle connections only once, and overlooks those that a browser opens in advance.
  function closeIdle(): void {
    server.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  return () => {
    const timer = setInterval(closeIdle, LOOK_EVERY_MS);
    return server.close().finally(() => clearInterval(timer));
  };
}
