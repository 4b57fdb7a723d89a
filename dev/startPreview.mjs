import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createServer, mergeConfig } from 'vite';
import { startMockServer } from './mockProviders/mockServer.mjs';
import { createViteConfig } from './viteConfig.mjs';

const { port } = parseArgs({
  options: { port: { type: 'string', default: '5173' } },
}).values;

const mockServer = await startMockServer();
const server = await createServer(
  mergeConfig(
    createViteConfig({ mockOrigins: mockServer.origins, isDevelopment: true }),
    {
      // One cache per port, so that concurrent previews do not overwrite it.
      cacheDir: fileURLToPath(
        new URL(`../node_modules/.vite/${port}`, import.meta.url),
      ),
      server: { host: '127.0.0.1', port: Number(port), strictPort: true },
    },
  ),
);
await server.listen();
console.log(`Meterdeck preview: ${server.resolvedUrls.local[0]}`);
