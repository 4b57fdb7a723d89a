import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { Route } from '../../src/Navigations/routes';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export const IPV4_ADDRESS = '192.168.1.20';
export const IPV6_ADDRESS = 'fd00::20';

const BACKUP_PATH = join(__dirname, '../fixtures/backup-format-1.json');

const buildServices = () => [
  buildService({
    providerId: 'relay',
    name: `Home ${IPV4_ADDRESS}`,
    baseUrl: MOCK_URLS.literalIp,
    apiKey: TEST_API_KEYS.valid,
    plan: { renewalDay: 11 },
    results: [{}],
  }),
  buildService({
    providerId: 'custom',
    name: 'Lab',
    checkConfig: { endpointUrl: `http://[${IPV6_ADDRESS}]:8080/health` },
    results: [{}],
  }),
  buildService({
    name: `Spare ${IPV6_ADDRESS}`,
    isVisible: false,
    plan: { currency: 'CNY' },
  }),
];

const HOME_CARD = /^Home .*\/ month/;

/** The buttons to press, from the Dashboard, to reach each route. */
const ROUTE_STEPS = {
  [Route.DASHBOARD]: [],
  [Route.ADD_SERVICE]: ['Add a service'],
  [Route.CARD_DETAIL]: [HOME_CARD],
  [Route.CARD_EDITOR]: [HOME_CARD, 'Edit'],
  [Route.PAYWALL]: ['Add a service'],
  [Route.RENEWALS]: ['Renewals'],
  [Route.SETTINGS]: ['Settings'],
  [Route.EXCHANGE_RATES]: ['Settings', /^Exchange rates/],
  [Route.REMINDERS]: ['Settings', /^Renewal reminders/],
  [Route.IMPORT_BACKUP]: ['Settings', 'Import backup', 'Choose file'],
  [Route.TERMS]: ['Settings', 'Terms of use'],
  [Route.PRIVACY]: ['Settings', 'Privacy'],
  [Route.LICENSES]: ['Settings', 'Open-source licences'],
};

/** Every route, then further states. A route without steps fails its tests. */
export const DESTINATIONS = [
  ...Object.values(Route).map(name => ({ name, steps: ROUTE_STEPS[name] })),
  { name: 'CardDetail with an IPv6 endpoint', steps: [/^Lab,/] },
  { name: 'the icon sheet', steps: [HOME_CARD, 'Edit', /^Icon,/] },
  { name: 'the currency sheet', steps: [HOME_CARD, 'Edit', /^Currency,/] },
  { name: 'the day sheet', steps: [HOME_CARD, 'Edit', /^Renewal day,/] },
  { name: 'the colour sheet', steps: [HOME_CARD, 'Edit', 'More colours'] },
  { name: 'the delete dialog', steps: [HOME_CARD, 'Edit', 'Delete card'] },
];

/** Launches with cards whose names and URLs hold IP addresses, and opens a destination. */
export async function openDestination({ name, steps }, settings) {
  const notifications = createFakeNotifications({ permission: 'granted' });
  const { fileSystem } = await renderApp({
    now: new Date(2027, 0, 10, 8),
    services: buildServices,
    billingState: name === Route.PAYWALL ? 'none' : 'active',
    settings: { homeCurrency: 'USD', reminderLeadDays: 1, ...settings },
    notifications,
  });
  fileSystem.setPickedText(readFileSync(BACKUP_PATH, 'utf8'));
  for (const buttonName of steps) {
    await pressButton(buttonName);
  }
}
