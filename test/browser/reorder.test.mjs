import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreviewSession } from '../../scripts/previewSession.mjs';

// The grid ignores a drag until it has measured its items.
const GRID_MEASUREMENT_MS = 1500;
const HOLD_MS = 600;
const ANIMATION_MS = 800;

let session;

before(async () => {
  session = await startPreviewSession();
});

after(() => session.close());

const getCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

async function getNamesFromTop(page) {
  const names = ['DeepSeek', 'Team relay', 'Claude', 'ChatGPT'];
  const tops = {};
  for (const name of names) {
    tops[name] = (await getCard(page, name).boundingBox()).y;
  }
  return names.sort((first, second) => tops[first] - tops[second]);
}

async function liftCard(page, name) {
  await page.waitForTimeout(GRID_MEASUREMENT_MS);
  await getCard(page, name).hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
}

async function dropOnCard(page, name) {
  const { x, y, width } = await getCard(page, name).boundingBox();
  await page.mouse.move(x + width / 2, y + 10, { steps: 20 });
  await page.waitForTimeout(ANIMATION_MS);
  await page.mouse.up();
  await page.waitForTimeout(ANIMATION_MS);
}

test('check 12: a dragged order survives a reload, with favourites first', async () => {
  const { page, errors } = await session.openApp('scenario=populated');

  await liftCard(page, 'ChatGPT');
  await dropOnCard(page, 'DeepSeek');
  await page.reload();

  assert.deepEqual(await getNamesFromTop(page), [
    'DeepSeek',
    'Team relay',
    'ChatGPT',
    'Claude',
  ]);
  assert.deepEqual(errors, []);
});

test('a refresh during a drag does not disturb it', async () => {
  const { page } = await session.openApp('scenario=populated');

  await liftCard(page, 'ChatGPT');
  await page.evaluate(() => window.preview.pullToRefresh());
  await getCard(page, 'ChatGPT').getByText(/\d ms/).waitFor();
  await dropOnCard(page, 'Claude');

  assert.deepEqual(await getNamesFromTop(page), [
    'DeepSeek',
    'Team relay',
    'ChatGPT',
    'Claude',
  ]);
});

test('releasing a long press does not open the card', async () => {
  const { page } = await session.openApp('scenario=populated');

  await liftCard(page, 'Claude');
  await page.mouse.up();
  await page.waitForTimeout(ANIMATION_MS);

  assert.equal(await page.getByRole('button', { name: 'Back' }).count(), 0);
});
