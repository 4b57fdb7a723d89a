import { combineSteps, injectFailure, pressControl } from '../steps.mjs';

const HOUR_MS = 60 * 60 * 1000;
const WITHOUT_REFRESH = 'populated&settings={"refreshOnOpen":false}';

const openCard = cardName => page =>
  page.getByRole('button', { name: new RegExp(`^${cardName}.*, `) }).click();

const showWeek = pressControl('radio', 'latency.range.week');

/** Replaces the stored results with `count` for the first card, spanning `spanMs`. */
const seedResults = (count, spanMs) => async page => {
  await page.evaluate(
    async ([resultCount, stepMs]) => {
      const { storage } = window.preview.dependencies;
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => /^checkResults/.test(key)));
      const [{ id: cardId }] = JSON.parse(await storage.getItem('cards'));
      const partitions = {};
      for (let age = resultCount; age > 0; age -= 1) {
        const startedAt = new Date(Date.now() - age * stepMs).toISOString();
        const hasFailed = age % 900 === 0 || (age > 2000 && age < 2300);
        (partitions[`checkResults.${cardId}.${startedAt.slice(0, 10)}`] ??=
          []).push({
          id: `result-${age}`,
          cardId,
          startedAt,
          durationMs: hasFailed
            ? null
            : Math.round(220 + 90 * Math.sin((age / resultCount) * 20)),
          outcome: hasFailed ? 'timeout' : 'ok',
          httpStatus: hasFailed ? null : 200,
          host: 'api.deepseek.com',
          ip: null,
        });
      }
      for (const [key, results] of Object.entries(partitions)) {
        await storage.setItem(key, JSON.stringify(results));
      }
    },
    [count, spanMs / count],
  );
  await page.reload();
};

/** Gives the new-api card the unlimited key, whose refresh needs the token route. */
const copyUnlimitedKey = page =>
  page.evaluate(async () => {
    const { keychain, storage } = window.preview.dependencies;
    const cards = JSON.parse(await storage.getItem('cards'));
    const findId = name => cards.find(card => card.name === name).id;
    await keychain.setApiKey(
      findId('new-api'),
      await keychain.getApiKey(findId('Unlimited')),
    );
  });

const touchChart = page =>
  page.getByTestId('latency-plot').click({ position: { x: 125, y: 60 } });

/** Makes a fake's method return a promise that never settles. */
const stallMethod = (dependencyName, methodName) => page =>
  page.evaluate(
    ([dependency, method]) => {
      window.preview.dependencies[dependency][method] = () =>
        new Promise(() => {});
    },
    [dependencyName, methodName],
  );

function defineScreenshot(suffix, query, steps, options) {
  return {
    name: `card-detail-${suffix}`,
    query: `scenario=${query}`,
    steps: combineSteps(steps),
    isFullLength: true,
    ...options,
  };
}

const RELAY_CARD_NAMES = {
  limit: 'new-api',
  windows: 'sub2api',
  budget: 'LiteLLM',
  unlimited: 'Unlimited',
  'raw-units': 'Raw units',
  'low-balance': 'Low balance',
  'key-rejected': 'Old relay',
  'no-key': 'Missing key',
  stale: 'Stale values',
  'unknown-format': 'Unknown format',
  'two-currencies': 'Two currencies',
  'never-fetched': 'Never fetched',
};

const EXTREME_CARD_NAMES = {
  white: '🚀',
  yellow: 'Yellow',
  black: 'Black',
  ipv6: 'Server 192',
};

const openDeepSeek = openCard('DeepSeek');
const pressRefresh = pressControl('button', 'cardDetail.balance.refresh');

export default [
  defineScreenshot('top', 'populated', [openDeepSeek], {
    isMain: true,
    isFullLength: false,
  }),
  defineScreenshot('subscriber', 'populated', [openDeepSeek], { isMain: true }),
  defineScreenshot('scaled', 'extremes&textScale=2', [openCard('Worldwide')], {
    isMain: true,
    isFullLength: false,
  }),
  defineScreenshot('price-only', 'free', [openCard('Claude')]),
  defineScreenshot(
    'offline',
    'relays&billing=none&offline=1&settings={"hideIps":true}',
    [openCard('Home relay')],
  ),
  ...Object.entries(RELAY_CARD_NAMES).map(([suffix, cardName]) =>
    defineScreenshot(`balance-${suffix}`, 'relays', [openCard(cardName)], {
      isMain: suffix === 'low-balance',
    }),
  ),
  defineScreenshot('balance-loading', 'populated', [
    stallMethod('keychain', 'getApiKey'),
    openCard('DeepSeek'),
    pressRefresh,
  ]),
  defineScreenshot('latency-loading', 'populated', [
    stallMethod('storage', 'getAllKeys'),
    openCard('DeepSeek'),
  ]),
  defineScreenshot('balance-skipped', 'relays', [
    copyUnlimitedKey,
    openCard('Unlimited'),
    pressRefresh,
    pressControl('button', 'common.back'),
    openCard('new-api'),
    pressRefresh,
  ]),
  defineScreenshot('balance-keychain-locked', 'relays', [
    injectFailure('keychain', 'getApiKey'),
    openCard('new-api'),
    pressRefresh,
  ]),
  defineScreenshot('extreme-amounts', 'extremes', [openCard('Worldwide')], {
    isMain: true,
  }),
  ...Object.entries(EXTREME_CARD_NAMES).map(([suffix, cardName]) =>
    defineScreenshot(`extreme-${suffix}`, 'extremes', [openCard(cardName)]),
  ),
  defineScreenshot('bare', 'extremes', [openCard('X')]),
  defineScreenshot('latency-week', 'populated', [
    openDeepSeek,
    showWeek,
    touchChart,
  ]),
  defineScreenshot('latency-1', WITHOUT_REFRESH, [
    seedResults(1, 3 * HOUR_MS),
    openDeepSeek,
  ]),
  defineScreenshot('latency-2', WITHOUT_REFRESH, [
    seedResults(2, 9 * HOUR_MS),
    openDeepSeek,
  ]),
  defineScreenshot('latency-5000', WITHOUT_REFRESH, [
    seedResults(5000, 167 * HOUR_MS),
    openDeepSeek,
    showWeek,
    touchChart,
  ]),
  defineScreenshot('latency-read-failure', 'populated', [
    injectFailure('storage', 'getAllKeys'),
    openDeepSeek,
  ]),
];
