// A step is (page, t) => Promise; its string arguments are translation keys.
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

const failOn = (dependencyName, methodName) => page =>
  page.evaluate(
    ([name, method]) => window.preview.dependencies[name].failOn(method),
    [dependencyName, methodName],
  );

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

function defineScreenshot(name, steps, options) {
  return {
    name: `editor-${name}`,
    query: 'scenario=populated',
    async steps(page, t) {
      for (const step of steps) {
        await step(page, t);
      }
    },
    ...options,
  };
}

const FULL = { isFullLength: true };
const MAIN = { isMain: true };

export default [
  defineScreenshot('relay', editRelay, { ...FULL, ...MAIN }),
  defineScreenshot(
    'new-key-works',
    [
      ...addDeepSeek,
      fillInput('editor.plan.price', '10'),
      fillKey('sk-test-valid'),
      testKey,
      waitForText(/· CN¥86.40/),
    ],
    FULL,
  ),
  defineScreenshot('new-key-rejected', [
    ...addDeepSeek,
    fillKey('sk-test-wrong'),
    testKey,
    waitForText(/^Key rejected\./),
  ]),
  defineScreenshot('new-custom', addCard('addService.customTitle'), FULL),
  defineScreenshot('preset-plan', editCard('Claude,'), FULL),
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
    FULL,
  ),
  defineScreenshot(
    'insecure-origin',
    [...editRelay, fillBaseUrl('http://other.example.com')],
    FULL,
  ),
  defineScreenshot('key-replaced', [
    ...editRelay,
    pressButton('editor.credentials.keyActions.replace'),
    fillKey('sk-test-valid'),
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
    ...FULL,
    query: 'scenario=relays&settings={"hideIps":true}',
  }),
  defineScreenshot('extremes', editCard('🚀'), {
    ...FULL,
    query: 'scenario=extremes',
  }),
  defineScreenshot(
    'sheet-icon',
    [...editRelay, pressButton('editor.appearance.icon')],
    MAIN,
  ),
  defineScreenshot(
    'sheet-color',
    [...editRelay, pressButton('editor.appearance.moreColors')],
    MAIN,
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
    MAIN,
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
  defineScreenshot('dialog-storage', [
    ...addDeepSeek,
    failOn('storage', 'setMany'),
    pressSave,
  ]),
  defineScreenshot('dialog-keychain', [
    ...addDeepSeek,
    fillKey('sk-test-valid'),
    failOn('keychain', 'setApiKey'),
    pressSave,
  ]),
  defineScreenshot('dialog-card-limit', [
    ...addDeepSeek,
    lapseSubscription,
    pressSave,
  ]),
];
