import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOOPBACK_HOST = '127.0.0.1';

const ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--font-render-hinting=none',
  // Blocks every other host, IP literals included, in the network stack.
  // Playwright's request interception would slow each request and skew timings.
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
];

function findExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findExecutable(), args: ARGUMENTS });
}

/**
 * Opens a page in a new context. `errors` collects its console errors, uncaught
 * exceptions and requests to any host other than loopback.
 */
export async function openMonitoredPage(browser, contextOptions) {
  const page = await browser.newPage(contextOptions);
  const errors = [];

  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  page.on('request', request => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== LOOPBACK_HOST) {
      errors.push(`Blocked a non-loopback request to ${request.url()}`);
    }
  });
  return { page, errors };
}
