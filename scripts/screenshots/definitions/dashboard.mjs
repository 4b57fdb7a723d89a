import { getCard, liftCard } from '../../cardDrag.mjs';
import { failWrites, pressControl } from '../steps.mjs';

async function hideAllCards(page, t) {
  await page.evaluate(async () => {
    const { storage } = window.preview.dependencies;
    const cards = JSON.parse(await storage.getItem('cards'));
    const hiddenCards = cards.map(card => ({ ...card, isVisible: false }));
    await storage.setItem('cards', JSON.stringify(hiddenCards));
  });
  await page.reload();
  await page.getByText(t('dashboard.allHidden.title')).waitFor();
}

async function startStalledRefresh(page) {
  // A routed request that is never answered stays pending.
  await page.route('**', () => {});
  await page.evaluate(() => {
    window.preview.pullToRefresh();
  });
}

async function dragSecondCardUp(page) {
  const card = getCard(page, 'Team relay');
  await liftCard(card);
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width / 2, y - height / 4, { steps: 20 });
}

async function failReorder(page, t) {
  await dragSecondCardUp(page);
  await failWrites(page);
  await page.mouse.up();
  await page.getByText(t('dashboard.reorderFailed')).waitFor();
}

async function failBackgroundWrite(page, t) {
  await failWrites(page);
  await page.evaluate(() => window.preview.pullToRefresh());
  await page.getByText(t('dashboard.storage.write_failed.title')).waitFor();
}

async function injectRenderError(page, t) {
  await page.evaluate(() => {
    // React logs the caught error, which would fail the capture.
    console.error = () => {};
    window.preview.dependencies.exchangeRates.getRates = () => {
      throw new Error('Injected failure in getRates');
    };
  });
  await pressControl('button', 'renewals.title')(page, t);
}

const IDLE_QUERY = 'scenario=populated&settings={"refreshOnOpen":false}';

export default [
  { name: 'dashboard', query: 'scenario=populated', isMain: true },
  { name: 'dashboard-empty', query: 'scenario=empty', isMain: true },
  { name: 'dashboard-offline', query: 'scenario=populated&offline=1' },
  { name: 'dashboard-lapsed', query: 'scenario=lapsed' },
  { name: 'dashboard-fixed-rates', query: 'scenario=fixed-rates' },
  { name: 'dashboard-relays', query: 'scenario=relays', isFullLength: true },
  {
    name: 'dashboard-extremes',
    query: 'scenario=extremes',
    isMain: true,
    isFullLength: true,
  },
  { name: 'dashboard-many', query: 'scenario=many', isFullLength: true },
  { name: 'dashboard-all-hidden', query: IDLE_QUERY, steps: hideAllCards },
  {
    name: 'dashboard-missing-rate',
    query: 'scenario=free&settings={"homeCurrency":"EUR"}',
    isMain: true,
  },
  {
    name: 'dashboard-refreshing',
    query: IDLE_QUERY,
    steps: startStalledRefresh,
  },
  { name: 'dashboard-lifted-card', query: IDLE_QUERY, steps: dragSecondCardUp },
  { name: 'dashboard-reorder-failed', query: IDLE_QUERY, steps: failReorder },
  {
    name: 'dashboard-write-failed',
    query: IDLE_QUERY,
    steps: failBackgroundWrite,
  },
  {
    name: 'dashboard-render-error',
    query: IDLE_QUERY,
    steps: injectRenderError,
  },
  { name: 'dashboard-corrupt-data', query: 'scenario=corrupt-data' },
  { name: 'launch-read-failure', query: 'scenario=read-failure' },
  { name: 'launch-newer-version', query: 'scenario=newer-version' },
];
