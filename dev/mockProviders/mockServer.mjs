import { once } from 'node:events';
import { createServer } from 'node:http';
import { importSource } from '../importSource.mjs';

// A browser queues requests beyond 6 connections per origin, which would
// inflate check times.
const PORT_COUNT = 16;
const LATENCY_JITTER = 0.2;

const { getMockReply } = await importSource(
  new URL('./mockReply.js', import.meta.url),
);

function handleRequest(request, response) {
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (request.method === 'OPTIONS') {
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    response.end();
    return;
  }

  const url = new URLSearchParams(request.url.split('?')[1]).get('url');
  if (!URL.canParse(url)) {
    response.writeHead(400).end('The url parameter must be an absolute URL');
    return;
  }

  const reply = getMockReply(url, request.headers.authorization);
  if (reply.isUnresponsive) {
    return;
  }
  const delayMs = reply.latencyMs * (1 - LATENCY_JITTER * Math.random());
  setTimeout(() => {
    response.writeHead(200, {
      'Access-Control-Expose-Headers': '*',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
      'X-Mock-Status': reply.status,
    });
    response.end(reply.text);
  }, delayMs);
}

/** Serves the mock providers on ephemeral loopback ports. */
export async function startMockServer() {
  const servers = Array.from({ length: PORT_COUNT }, () =>
    createServer(handleRequest).listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));

  return {
    origins: servers.map(server => `http://127.0.0.1:${server.address().port}`),
    close: () =>
      servers.forEach(server => server.close().closeAllConnections()),
  };
}
