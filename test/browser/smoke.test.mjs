import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreviewSession } from '../../scripts/previewSession.mjs';

let session;

before(async () => {
  session = await startPreviewSession();
});

after(() => session.close());

test('pull to refresh checks over HTTP, and a reload keeps the result', async () => {
  const { page, errors } = await session.openApp('scenario=populated');
  const chatGptCard = page.getByRole('button', { name: /^ChatGPT/ });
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
  assert.deepEqual(errors, []);
});
