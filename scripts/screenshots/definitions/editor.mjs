// A step is (page, t) => Promise; its string arguments are translation keys.
const press = key => (page, t) =>
  page
    .getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) })
    .last()
    .click();

const fill = (key, text) => (page, t) =>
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

const editCard = name => [openCard(name), press('cardDetail.edit')];
const addCard = name => [press('dashboard.addService'), press(name)];

const editRelay = editCard('Team relay');
const addDeepSeek = addCard('DeepSeek');
const save = press('common.save');
const testKey = press('editor.test.button');
const fillKey = text => fill('editor.credentials.apiKey', text);
const fillBaseUrl = text => fill('editor.credentials.baseUrl', text);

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
      fill('editor.plan.price', '10'),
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
      fill('editor.appearance.name', ''),
      fill('editor.plan.price', '1.299'),
      fillBaseUrl('ftp://relay.example.com'),
      fillKey('sk test'),
      fill('editor.check.timeout', '90'),
      save,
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
    press('editor.credentials.keyActions.replace'),
    fillKey('sk-test-valid'),
    testKey,
    waitForText(/^Works/),
  ]),
  defineScreenshot('currency-mismatch', [
    ...editRelay,
    fill('editor.plan.price', '€20'),
    save,
  ]),
  defineScreenshot('key-removed', [
    ...editRelay,
    press('editor.credentials.keyActions.remove'),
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
    [...editRelay, press('editor.appearance.icon')],
    MAIN,
  ),
  defineScreenshot(
    'sheet-color',
    [...editRelay, press('editor.appearance.moreColors')],
    MAIN,
  ),
  defineScreenshot('sheet-preset', [
    ...editCard('Claude,'),
    press('editor.plan.preset'),
  ]),
  defineScreenshot('sheet-currency', [
    ...editRelay,
    press('editor.plan.currency'),
  ]),
  defineScreenshot(
    'sheet-day',
    [...editRelay, press('editor.plan.renewalDay')],
    MAIN,
  ),
  defineScreenshot('dialog-discard', [
    ...addDeepSeek,
    fill('editor.plan.price', '10'),
    press('common.back'),
  ]),
  defineScreenshot('dialog-delete', [...editRelay, press('editor.deleteCard')]),
  defineScreenshot('dialog-storage', [
    ...addDeepSeek,
    failOn('storage', 'setMany'),
    save,
  ]),
  defineScreenshot('dialog-keychain', [
    ...addDeepSeek,
    fillKey('sk-test-valid'),
    failOn('keychain', 'setApiKey'),
    save,
  ]),
  defineScreenshot('dialog-card-limit', [
    ...addDeepSeek,
    lapseSubscription,
    save,
  ]),
];
