import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dropCard, getCard, liftCard } from '../../scripts/cardDrag.mjs';
import { openApp } from './openApp.mjs';

const INITIAL_ORDER = ['DeepSeek', 'Team relay', 'Claude', 'ChatGPT'];
const DRAGGED_ORDER = ['DeepSeek', 'Team relay', 'ChatGPT', 'Claude'];

async function getNamesFromTop(page) {
  const tops = {};
  for (const name of INITIAL_ORDER) {
    tops[name] = (await getCard(page, name).boundingBox()).y;
  }
  return INITIAL_ORDER.toSorted((first, second) => tops[first] - tops[second]);
}

/** Moves the lifted ChatGPT card to `targetName`, displacing Claude, and drops it. */
async function dropChatGptOn(page, targetName) {
  const claudeCard = getCard(page, 'Claude');
  const claudeBox = await claudeCard.boundingBox();
  const { x, y, width } = await getCard(page, targetName).boundingBox();
  await page.mouse.move(x + width / 2, y + 10, { steps: 20 });
  await page.waitForFunction(
    ([element, box]) =>
      element.getBoundingClientRect().y > box.y + box.height / 2,
    [await claudeCard.elementHandle(), claudeBox],
  );
  await dropCard(getCard(page, 'ChatGPT'));
}

const readStoredCards = page =>
  page.evaluate(() => window.preview.dependencies.storage.entries.get('cards'));

test('check 12: a dragged order survives a reload, with favourites first', async context => {
  const page = await openApp(context, 'scenario=populated');
  const storedCards = await readStoredCards(page);

  await liftCard(getCard(page, 'ChatGPT'));
  await dropChatGptOn(page, 'DeepSeek');
  await page.waitForFunction(
    text => window.preview.dependencies.storage.entries.get('cards') !== text,
    storedCards,
  );
  await page.reload();

  assert.deepEqual(await getNamesFromTop(page), DRAGGED_ORDER);
});

test('a refresh during a drag does not cancel it', async context => {
  const page = await openApp(context, 'scenario=populated');

  await liftCard(getCard(page, 'ChatGPT'));
  await page.evaluate(() => window.preview.pullToRefresh());
  await getCard(page, 'ChatGPT').getByText(/\d ms/).waitFor();
  await dropChatGptOn(page, 'Claude');

  assert.deepEqual(await getNamesFromTop(page), DRAGGED_ORDER);
});

test('releasing a long press does not open the card', async context => {
  const page = await openApp(context, 'scenario=populated');
  const card = getCard(page, 'Claude');

  await liftCard(card);
  await dropCard(card);

  assert.equal(await page.getByRole('button', { name: 'Back' }).count(), 0);
});
