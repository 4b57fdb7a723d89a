const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

const openPaywall = (page, t) => pressButton(page, t('dashboard.addService'));

const openPaywallAndPress = labelKey => async (page, t) => {
  await openPaywall(page, t);
  await pressButton(page, t(labelKey));
};

const subscribe = openPaywallAndPress('paywall.subscribe');
const restore = openPaywallAndPress('paywall.restore');

const configureBilling = (page, changes) =>
  page.evaluate(
    script => window.preview.dependencies.billing.configure(script),
    changes,
  );

export default [
  { name: 'paywall', query: 'scenario=free', steps: openPaywall, isMain: true },
  {
    name: 'paywall-lapsed',
    query: 'scenario=lapsed',
    steps: openPaywall,
    isMain: true,
    isFullLength: true,
  },
  {
    name: 'paywall-from-settings',
    query: 'scenario=empty',
    steps: async (page, t) => {
      await pressButton(page, t('common.settings'));
      await page.getByRole('button', { name: t('paywall.title') }).click();
    },
  },
  {
    name: 'paywall-loading',
    query: 'scenario=free&store=slow',
    steps: openPaywall,
  },
  {
    name: 'paywall-unreachable',
    query: 'scenario=free&store=unreachable',
    steps: openPaywall,
  },
  {
    name: 'paywall-purchasing',
    query: 'scenario=free&purchase=unsettled',
    steps: subscribe,
  },
  ...['pending', 'cancelled', 'failed'].map(outcome => ({
    name: `paywall-${outcome}`,
    query: `scenario=free&purchase=${outcome}`,
    steps: subscribe,
  })),
  {
    name: 'paywall-nothing-to-restore',
    query: 'scenario=free',
    steps: restore,
  },
  {
    name: 'paywall-restored',
    query: 'scenario=free',
    steps: async (page, t) => {
      await configureBilling(page, { restoredState: 'active' });
      await restore(page, t);
    },
  },
];
