import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importSource } from '../../dev/importSource.mjs';
import { openApp } from './openApp.mjs';

const { TEST_API_KEYS } = await importSource(
  new URL('../../dev/testApiKeys.js', import.meta.url),
);

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getInput = (page, label) => page.getByLabel(label, { exact: true });

// Screens under the top one stay in the DOM.
const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).last().waitFor();

async function waitUntilUncovered(page, locator) {
  await page.waitForFunction(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === element;
  }, await locator.elementHandle());
}

async function openDeepSeekEditor(context) {
  const page = await openApp(context, 'scenario=empty');
  await pressButton(page, 'Add a service');
  await pressButton(page, /^DeepSeek,/);
  return page;
}

test('a DeepSeek card keeps its plan, key, balance and check after a reload', async context => {
  const page = await openDeepSeekEditor(context);
  await getInput(page, 'Monthly price').fill('10');
  await pressButton(page, /^Renewal day/);
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await getInput(page, 'API key').fill(TEST_API_KEYS.valid);
  await pressButton(page, 'Save');
  await waitForText(page, 'CN¥80.00');
  await pressButton(page, 'Run check');
  await waitForText(page, /Reachable · HTTP 401/);
  await page.waitForFunction(() =>
    [...window.preview.dependencies.storage.entries.keys()].some(key =>
      key.startsWith('checkResults.'),
    ),
  );

  await page.reload();

  await pressButton(page, /^DeepSeek, \$10\.00 \/ month, CN¥86\.40 left/);
  await waitForText(page, /^[A-Z][a-z]{2} 5$/);
  await waitForText(page, /Reachable · HTTP 401/);
  await pressButton(page, /^Edit$/);
  await pressButton(page, 'Test key');
  await waitForText(page, 'Works · CN¥86.40 left');
});

test('Save scrolls to the first error', async context => {
  const page = await openDeepSeekEditor(context);
  await getInput(page, 'Name').fill('');
  await getInput(page, 'Timeout (seconds)').fill('90');
  await pressButton(page, 'Save');

  await waitUntilUncovered(page, page.getByText('Enter a name'));
});

test('the return key moves through the inputs that the card has', async context => {
  const page = await openDeepSeekEditor(context);
  await getInput(page, 'Name').press('Enter');
  await page.keyboard.type('10');
  await page.keyboard.press('Enter');
  await page.keyboard.type(TEST_API_KEYS.valid);

  assert.equal(await getInput(page, 'Monthly price').inputValue(), '10');
  assert.equal(
    await getInput(page, 'API key').inputValue(),
    TEST_API_KEYS.valid,
  );
});

for (const [buttonLabel, inputLabel] of [
  ['Add plan', 'Monthly price'],
  ['Add API key', 'API key'],
  ['Add endpoint', 'Endpoint URL'],
]) {
  test(`"${buttonLabel}" opens the editor at "${inputLabel}"`, async context => {
    const page = await openDeepSeekEditor(context);
    await getInput(page, 'Endpoint URL').fill('');
    await pressButton(page, 'Save');
    await pressButton(page, new RegExp(`^${buttonLabel}$`));

    await waitUntilUncovered(page, getInput(page, inputLabel));
  });
}
