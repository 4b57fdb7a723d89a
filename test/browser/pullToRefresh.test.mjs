import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCard } from '../../scripts/cardDrag.mjs';
import { openApp } from './openApp.mjs';

test('pull to refresh checks over HTTP, and a reload keeps the result', async context => {
  const page = await openApp(context, 'scenario=populated');
  const chatGptCard = getCard(page, 'ChatGPT');
  await chatGptCard.getByText('Timed out').waitFor();

  await page.evaluate(() => window.preview.pullToRefresh());
  const latencyText = await chatGptCard.getByText(/\d ms/).innerText();
  await page.waitForFunction(() => {
    const { entries } = window.preview.dependencies.storage;
    const cards = JSON.parse(entries.get('cards'));
    const { id } = cards.find(card => card.name === 'ChatGPT');
    const newestKey = [...entries.keys()]
      .filter(key => key.includes(id))
      .sort()
      .pop();
    return JSON.parse(entries.get(newestKey)).pop().outcome === 'ok';
  });
  await page.reload();

  assert.equal(await chatGptCard.getByText(/\d ms/).innerText(), latencyText);
});
