import { importSource } from '../../../dev/importSource.mjs';
import { combineSteps, failWrites, injectFailure } from '../steps.mjs';

const { TEST_API_KEYS } = await importSource(
  new URL('../../../dev/testApiKeys.js', import.meta.url),
);

// The `key` parameters are translation keys.
const pressButton = key => (page, t) =>
  page
    .getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) })
    .last()
    .click();

const fillInput = (key, text) => (page, t) =>
  page.getByLabel(t(key), { exact: true }).fill(text);

const waitForText = pattern => page => page.getByText(pattern).waitFor();

const openCard = name => page =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

const lapseSubscription = page =>
  page.evaluate(() =>
    window.preview.dependencies.billing.changeState('lapsed'),
  );

const editCard = name => [openCard(name), pressButton('cardDetail.edit')];
const addCard = name => [
  pressButton('dashboard.addService'),
  pressButton(name),
];

const editRelay = editCard('Team relay');
const addDeepSeek = addCard('DeepSeek');
const pressSave = pressButton('common.save');
const testKey = pressButton('editor.test.button');
const fillKey = text => fillInput('editor.credentials.apiKey', text);
const fillBaseUrl = text => fillInput('editor.credentials.baseUrl', text);

const failSecondKeyWrite = page =>
  page.evaluate(() => {
    const { keychain } = window.preview.dependencies;
    const { setApiKey } = keychain;
    keychain.setApiKey = (...args) => {
      keychain.setApiKey = () => Promise.reject(new Error('Injected failure'));
      return setApiKey(...args);
    };
  });

function defineScreenshot(name, steps, options) {
  return {
    name: `editor-${name}`,
    query: 'scenario=populated',
    steps: combineSteps(steps),
    ...options,
  };
}

const FULL_LENGTH = { isFullLength: true };
const ALL_VARIANTS = { isMain: true };

export default [
  defineScreenshot('relay', editRelay, { ...FULL_LENGTH, ...ALL_VARIANTS }),
  defineScreenshot(
    'new-key-works',
    [
      ...addDeepSeek,
      fillInput('editor.plan.price', '10'),
      fillKey(TEST_API_KEYS.valid),
      testKey,
      waitForText(/· CN¥86.40/),
    ],
    FULL_LENGTH,
  ),
  defineScreenshot('new-key-rejected', [
    ...addDeepSeek,
    fillKey(TEST_API_KEYS.wrong),
    testKey,
    waitForText(/^Key rejected\./),
  ]),
  defineScreenshot(
    'new-custom',
    addCard('addService.customTitle'),
    FULL_LENGTH,
  ),
  defineScreenshot('preset-plan', editCard('Claude,'), FULL_LENGTH),
  defineScreenshot(
    'errors',
    [
      ...addCard('addService.relayTitle'),
      fillInput('editor.appearance.name', ''),
      fillInput('editor.plan.price', '1.299'),
      fillBaseUrl('ftp://relay.example.com'),
      fillKey('sk test'),
      fillInput('editor.check.timeout', '90'),
      pressSave,
    ],
    FULL_LENGTH,
  ),
  defineScreenshot(
    'insecure-origin',
    [...editRelay, fillBaseUrl('http://other.example.com')],
    FULL_LENGTH,
  ),
  defineScreenshot('key-replaced', [
    ...editRelay,
    pressButton('editor.credentials.keyActions.replace'),
    fillKey(TEST_API_KEYS.valid),
    testKey,
    waitForText(/^Works/),
  ]),
  defineScreenshot('currency-mismatch', [
    ...editRelay,
    fillInput('editor.plan.price', '€20'),
    pressSave,
  ]),
  defineScreenshot('key-removed', [
    ...editRelay,
    pressButton('editor.credentials.keyActions.remove'),
  ]),
  defineScreenshot('hidden-ips', editCard('Home relay'), {
    ...FULL_LENGTH,
    query: 'scenario=relays&settings={"hideIps":true}',
  }),
  defineScreenshot('extremes', editCard('🚀'), {
    ...FULL_LENGTH,
    query: 'scenario=extremes',
  }),
  defineScreenshot(
    'sheet-icon',
    [...editRelay, pressButton('editor.appearance.icon')],
    ALL_VARIANTS,
  ),
  defineScreenshot(
    'sheet-color',
    [...editRelay, pressButton('editor.appearance.moreColors')],
    ALL_VARIANTS,
  ),
  defineScreenshot('sheet-preset', [
    ...editCard('Claude,'),
    pressButton('editor.plan.preset'),
  ]),
  defineScreenshot('sheet-currency', [
    ...editRelay,
    pressButton('editor.plan.currency'),
  ]),
  defineScreenshot(
    'sheet-day',
    [...editRelay, pressButton('editor.plan.renewalDay')],
    ALL_VARIANTS,
  ),
  defineScreenshot('dialog-discard', [
    ...addDeepSeek,
    fillInput('editor.plan.price', '10'),
    pressButton('common.back'),
  ]),
  defineScreenshot('dialog-delete', [
    ...editRelay,
    pressButton('editor.deleteCard'),
  ]),
  defineScreenshot('dialog-storage', [...addDeepSeek, failWrites, pressSave]),
  defineScreenshot('dialog-keychain', [
    ...addDeepSeek,
    fillKey(TEST_API_KEYS.valid),
    injectFailure('keychain', 'setApiKey'),
    pressSave,
  ]),
  defineScreenshot('dialog-key-not-stored', [
    ...editRelay,
    pressButton('editor.credentials.keyActions.replace'),
    fillKey(TEST_API_KEYS.lowBalance),
    failSecondKeyWrite,
    pressSave,
  ]),
  defineScreenshot('dialog-card-limit', [
    ...addDeepSeek,
    lapseSubscription,
    pressSave,
  ]),
];
