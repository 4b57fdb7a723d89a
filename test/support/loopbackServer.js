import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterEach(() =>
  servers.splice(0).forEach(server => {
    server.closeAllConnections();
    server.close();
  }),
);

/** Resolves to the origin of a server that stops when the test ends. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
