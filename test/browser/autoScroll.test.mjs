import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dropCard, getCard, liftCard } from '../../scripts/cardDrag.mjs';
import { openApp } from './openApp.mjs';

test('holding a lifted card at the bottom edge scrolls the list', async context => {
  const page = await openApp(context, 'scenario=relays');
  const { width, height } = page.viewportSize();
  const card = getCard(page, 'new-api');
  const offscreenCard = getCard(page, 'Stale values');
  assert.ok((await offscreenCard.boundingBox()).y > height * 1.5);

  await liftCard(card);
  await page.mouse.move(width / 2, height - 5, { steps: 20 });
  await page.waitForFunction(
    element => element.getBoundingClientRect().y < window.innerHeight,
    await offscreenCard.elementHandle(),
  );
  await dropCard(card);

  assert.ok((await offscreenCard.boundingBox()).y < height);
});
