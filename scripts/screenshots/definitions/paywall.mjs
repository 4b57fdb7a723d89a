import { combineSteps, pressControl } from '../steps.mjs';

const openPaywall = pressControl('button', 'dashboard.addService');
const pressSubscribe = combineSteps([
  openPaywall,
  pressControl('button', 'paywall.subscribe'),
]);
const pressRestore = combineSteps([
  openPaywall,
  pressControl('button', 'paywall.restore'),
]);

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
      await pressControl('button', 'common.settings')(page, t);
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
    steps: pressSubscribe,
  },
  ...['pending', 'cancelled', 'failed'].map(outcome => ({
    name: `paywall-${outcome}`,
    query: `scenario=free&purchase=${outcome}`,
    steps: pressSubscribe,
  })),
  {
    name: 'paywall-nothing-to-restore',
    query: 'scenario=free',
    steps: pressRestore,
  },
  {
    name: 'paywall-restored-opens-add-service',
    query: 'scenario=free',
    steps: async (page, t) => {
      await configureBilling(page, { restoredState: 'active' });
      await pressRestore(page, t);
    },
  },
];
