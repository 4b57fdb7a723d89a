import { importSource } from '../../dev/importSource.mjs';

const { createI18n } = await importSource(
  new URL('../../src/locales/i18n.js', import.meta.url),
);

const MAX_VIEWPORT_HEIGHT = 8000;
const QUIET_PERIOD_MS = 200;
// A spinner never stops changing the DOM.
const MAX_SETTLE_MS = 1500;

/** Waits until the DOM stops changing, which ends layout and JS animations. */
function waitUntilSettled(page) {
  return page.evaluate(
    ([quietPeriodMs, maxSettleMs]) =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, maxSettleMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}

/** Runs in the page: how much the frontmost screen's content overflows. */
function measureOverflow() {
  const root =
    [...document.querySelectorAll('[role="dialog"]')].pop() ?? document.body;
  const overflows = [...root.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function expandViewport(page) {
  const { width, height } = page.viewportSize();
  const fullHeight = height + (await page.evaluate(measureOverflow));
  await page.setViewportSize({
    width,
    height: Math.min(fullHeight, MAX_VIEWPORT_HEIGHT),
  });
  await waitUntilSettled(page);
}

/** Writes one image to `path`; rejects on a failed step or a console error. */
export async function capturePage(session, { definition, variant, path }) {
  const { viewport, colorScheme, locale, language, parameters } = variant;
  const { page, errors } = await session.openApp(
    {
      ...Object.fromEntries(new URLSearchParams(definition.query)),
      ...parameters,
      frame: 'none',
    },
    { viewport, colorScheme, locale, deviceScaleFactor: 2 },
  );

  try {
    await waitUntilSettled(page);
    if (definition.steps) {
      await definition.steps(page, createI18n(language).getFixedT(language));
      await waitUntilSettled(page);
    }
    if (definition.isFullLength) {
      await expandViewport(page);
      // A short viewport gains larger safe-area insets when it grows.
      await expandViewport(page);
    }
    await page.screenshot({ path, animations: 'disabled', timeout: 60000 });
  } catch (error) {
    errors.push(error.message);
  } finally {
    await page.close();
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}
