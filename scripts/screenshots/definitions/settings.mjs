import { failWrites } from '../steps.mjs';

const pressFirstControl = (page, role, name) =>
  page.getByRole(role, { name }).first().click();

/** Opens Settings, then presses each button whose name contains t(labelKey). */
const pressInSettings =
  (...labelKeys) =>
  async (page, t) => {
    for (const labelKey of ['common.settings', ...labelKeys]) {
      await pressFirstControl(page, 'button', t(labelKey));
    }
  };

const openSettings = pressInSettings();
const openRates = pressInSettings('rates.title');
const openLicenses = pressInSettings('legal.licenses.title');

const enterRate = text => async (page, t) => {
  await openRates(page, t);
  const input = page.getByRole('textbox').first();
  await input.fill(text);
  await input.blur();
};

const POPULATED = 'scenario=populated';
const FIVE_CURRENCIES = 'scenario=extremes&settings={"homeCurrency":"USD"}';

export default [
  {
    name: 'settings',
    query: POPULATED,
    steps: openSettings,
    isMain: true,
    isFullLength: true,
  },
  { name: 'settings-free', query: 'scenario=free', steps: openSettings },
  { name: 'settings-active', query: FIVE_CURRENCIES, steps: openSettings },
  {
    name: 'settings-expired-nothing-to-restore',
    query: 'scenario=lapsed',
    steps: pressInSettings('settings.restorePurchases'),
    isMain: true,
    isFullLength: true,
  },
  {
    name: 'settings-restored',
    query: POPULATED,
    steps: pressInSettings('settings.restorePurchases'),
  },
  {
    name: 'settings-store-unreachable',
    query: `${POPULATED}&store=unreachable`,
    steps: pressInSettings('settings.manageSubscription'),
  },
  {
    name: 'settings-save-failed',
    query: POPULATED,
    steps: async (page, t) => {
      await openSettings(page, t);
      await failWrites(page);
      await pressFirstControl(page, 'switch', t('settings.hideIps'));
    },
  },
  {
    name: 'settings-clear-rates-dialog',
    query: POPULATED,
    steps: pressInSettings('settings.homeCurrency'),
  },
  ...['homeCurrency', 'appearance', 'language'].map(setting => ({
    name: `settings-${setting.toLowerCase()}-sheet`,
    query: 'scenario=free',
    steps: pressInSettings(`settings.${setting}`),
  })),
  { name: 'rates', query: POPULATED, steps: openRates, isMain: true },
  {
    name: 'rates-five-currencies',
    query: FIVE_CURRENCIES,
    steps: enterRate('1,350'),
    isMain: true,
  },
  {
    name: 'rates-discard-dialog',
    query: POPULATED,
    steps: async (page, t) => {
      await enterRate('0,15')(page, t);
      await page
        .getByRole('button', { name: t('common.back') })
        .last()
        .click();
    },
  },
  { name: 'rates-no-home-currency', query: 'scenario=free', steps: openRates },
  {
    name: 'rates-nothing-to-convert',
    query: 'scenario=empty&settings={"homeCurrency":"USD"}',
    steps: openRates,
  },
  ...['privacy', 'terms'].map(page => ({
    name: `legal-${page}`,
    query: 'scenario=empty',
    steps: pressInSettings(`legal.${page}.title`),
    isMain: true,
    isFullLength: true,
  })),
  {
    name: 'legal-licenses',
    query: 'scenario=empty',
    steps: openLicenses,
    isMain: true,
  },
  {
    name: 'legal-license-sheet',
    query: 'scenario=empty',
    steps: async (page, t) => {
      await openLicenses(page, t);
      await pressFirstControl(page, 'button', /^@babel\/runtime/);
    },
  },
];
