import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { startMockServer } from '../dev/mockProviders/mockServer.mjs';
import { createViteConfig } from '../dev/viteConfig.mjs';
import { launchChromium, openMonitoredPage } from './chromium.mjs';

const ACTION_TIMEOUT_MS = 10000;
const LOAD_TIMEOUT_MS = 60000;

/**
 * Builds the preview in production mode, serves it beside the mock providers
 * and launches Chromium. Ports and directories are private to the session.
 */
export async function startPreviewSession() {
  // Vite derives React's build from NODE_ENV, which importSource has set.
  process.env.NODE_ENV = 'production';
  const outputDirectory = await mkdtemp(join(tmpdir(), 'meterdeck-preview-'));
  const mockServer = await startMockServer();
  const config = mergeConfig(
    createViteConfig({ mockOrigins: mockServer.origins, isDevelopment: false }),
    {
      logLevel: 'error',
      // Unminified code keeps stack traces readable.
      build: { outDir: outputDirectory, minify: false },
      preview: { host: '127.0.0.1', port: 0 },
    },
  );

  async function removeBuild() {
    mockServer.close();
    await rm(outputDirectory, { recursive: true });
  }

  let browser;
  try {
    await build(config);
    browser = await launchChromium();
  } catch (error) {
    await removeBuild();
    throw error;
  }
  const server = await preview(config);

  return {
    /**
     * Opens the app with `query` (a string or an object of URL parameters) and
     * waits for its first screen. Resolves to `{ page, errors }`.
     */
    async openApp(query, contextOptions) {
      const { page, errors } = await openMonitoredPage(browser, {
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        ...contextOptions,
      });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const url = `${server.resolvedUrls.local[0]}?${new URLSearchParams(
        query,
      )}`;
      const loadOptions = { timeout: LOAD_TIMEOUT_MS };
      await page.goto(url, loadOptions);
      await page
        .waitForFunction(
          () => document.body.innerText.trim(),
          null,
          loadOptions,
        )
        .catch(async cause => {
          await page.close();
          throw new Error(`The app did not render: ${errors}`, { cause });
        });
      return { page, errors };
    },

    async close() {
      await browser.close();
      await server.close();
      await removeBuild();
    },
  };
}
