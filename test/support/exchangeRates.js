import { buildService } from '../../dev/scenarios/builders';
import { renderApp } from './renderApp';
import { openSettings, pressButton } from './userActions';

const NOW = new Date(2027, 0, 10, 12);
export const CNY_LABEL = '1 CNY in USD';
export const USD_PLAN = { monthlyPrice: 20, currency: 'USD' };
export const CNY_PLAN = { monthlyPrice: 100, currency: 'CNY' };
export const SAVED_RATES = {
  homeCurrency: 'USD',
  lastRatesJson: JSON.stringify({ base: 'USD', rates: { CNY: 0.14 } }),
  ratesFetchedAt: new Date(2027, 0, 3, 12).toISOString(),
};

export function renderPlans(settings, plans = [USD_PLAN, CNY_PLAN]) {
  return renderApp({
    now: NOW,
    services: () => plans.map(plan => buildService({ plan })),
    settings,
  });
}

export async function openRates(settings = { homeCurrency: 'USD' }, plans) {
  const app = await renderPlans(settings, plans);
  await openSettings();
  await pressButton(/^Exchange rates/);
  return app;
}
