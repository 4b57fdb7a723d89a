import { act, screen, within } from '@testing-library/react-native';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { reopenApp } from '../support/appState';
import { advanceTime, renderApp } from '../support/renderApp';
import { getCard, pressButton, pullToRefresh } from '../support/userActions';

const NOW = new Date(2027, 0, 10, 12);
const apiKey = TEST_API_KEYS.valid;

function renderDashboard(serviceOptions, options) {
  return renderApp({
    now: NOW,
    services: () => serviceOptions.map(service => buildService(service)),
    settings: { refreshOnOpen: false },
    ...options,
  });
}

describe('a card', () => {
  test('reads as one sentence with its price, balance, renewal and check', async () => {
    await renderDashboard([
      {
        apiKey,
        plan: { monthlyPrice: 10, renewalDay: 5 },
        snapshot: { currency: 'CNY', total: 86.4 },
        results: [{ durationMs: 142 }],
      },
    ]);

    expect(getCard('DeepSeek')).toHaveAccessibleName(
      'DeepSeek, $10.00 / month, CN¥86.40 left, Renews in 26 days, Reachable, 142 ms',
    );
  });

  test('shows its host when it has neither a plan nor a balance', async () => {
    await renderDashboard([{ providerId: 'claude' }]);

    expect(screen.getByText('api.anthropic.com')).toBeOnTheScreen();
  });

  test('shows a second currency without adding it to the first', async () => {
    const otherBalances = [
      { currency: 'CNY', total: 64.35, granted: null, toppedUp: null },
    ];
    await renderDashboard([{ apiKey, snapshot: { total: 12, otherBalances } }]);

    expect(getCard('DeepSeek')).toHaveTextContent(
      /\$12\.00 left.*Also CN¥64\.35/,
    );
  });

  test('labels the quota window that its amount belongs to', async () => {
    await renderDashboard([
      { providerId: 'relay', baseUrl: MOCK_URLS.sub2api, apiKey },
    ]);

    await pullToRefresh();

    expect(screen.getByText(/^5-hour window · resets/)).toBeOnTheScreen();
  });

  test('shows a reset time that has passed as overdue', async () => {
    const resetsAt = new Date(2027, 0, 9, 21).toISOString();
    const snapshot = {
      quotaLimit: 5,
      remaining: 2,
      limitPeriod: 'daily',
      windows: [{ period: 'daily', limit: 5, used: 3, remaining: 2, resetsAt }],
    };
    await renderDashboard([{ providerId: 'relay', apiKey, snapshot }]);

    expect(
      screen.getByText('Daily limit · reset was due yesterday 21:00'),
    ).toBeOnTheScreen();
  });

  test('says "No limit" for an unlimited key that reports no usage', async () => {
    await renderDashboard([
      { providerId: 'relay', apiKey, snapshot: { isUnlimited: true } },
    ]);

    expect(screen.getByText(/No limit on this key/)).toBeOnTheScreen();
  });

  test('shows a name that contains markup and placeholders as typed', async () => {
    const name = '<b>{{days}}</b> & $t(common.ok)';
    await renderDashboard([{ name }]);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('counts down at midnight', async () => {
    await renderDashboard([{ plan: { renewalDay: 20 } }], {
      now: new Date(2027, 0, 10, 23, 59),
    });

    await advanceTime(2 * 60 * 1000);

    expect(screen.getByText('Renews in 9 days')).toBeOnTheScreen();
  });

  test('counts down after days in the background', async () => {
    await renderDashboard([{ plan: { renewalDay: 20 } }]);

    jest.setSystemTime(new Date(2027, 0, 14, 8));
    await reopenApp();

    expect(screen.getByText('Renews in 6 days')).toBeOnTheScreen();
  });
});

describe('the monthly total', () => {
  test('keeps currencies apart', async () => {
    await renderDashboard([
      { plan: { monthlyPrice: 19.99 } },
      { plan: { monthlyPrice: 10.01 } },
      { plan: { monthlyPrice: 99, currency: 'CNY' } },
    ]);

    expect(screen.getByText('$30.00')).toBeOnTheScreen();
    expect(screen.getByText('+ CN¥99.00')).toBeOnTheScreen();
  });

  test('includes hidden cards and says so', async () => {
    await renderDashboard([
      { plan: { monthlyPrice: 10 } },
      { plan: { monthlyPrice: 20 }, isVisible: false },
    ]);

    expect(screen.getByText('$30.00')).toBeOnTheScreen();
    expect(screen.getByText(/includes 1 hidden/)).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  test('updates a card while another endpoint has not answered', async () => {
    await renderDashboard([
      { name: 'Silent', checkConfig: { endpointUrl: MOCK_URLS.unresponsive } },
      { apiKey },
    ]);

    await pullToRefresh();

    expect(getCard('DeepSeek')).toHaveTextContent(/CN¥86\.40/);
    expect(within(getCard('Silent')).queryByText('Timed out')).toBeNull();
  });

  test('skips hidden cards', async () => {
    const { fetch } = await renderDashboard([
      { providerId: 'claude' },
      { apiKey, isVisible: false },
    ]);

    await pullToRefresh();

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('when every card is hidden', () => {
  test('links to the hidden services in Settings', async () => {
    await renderDashboard([{ isVisible: false }]);

    await pressButton('Show them in Settings');

    expect(screen.getByText('Hidden services')).toBeOnTheScreen();
  });
});

describe('the status banner', () => {
  const renewingService = { providerId: 'claude', plan: { renewalDay: 11 } };
  const lowService = { name: 'Low', apiKey, snapshot: { total: 0 } };
  const rejectedService = { name: 'Old', apiKey: TEST_API_KEYS.wrong };

  test('is absent without an alert', async () => {
    await renderDashboard([{ plan: { renewalDay: 14 } }]);

    expect(screen.queryByText(/renews in/)).toBeNull();
  });

  test('opens the card that renews within 3 days', async () => {
    await renderDashboard([renewingService]);

    await pressButton('Claude renews tomorrow · $10.00');

    expect(screen.getByText('Next renewal')).toBeOnTheScreen();
  });

  test('puts a low balance before a renewal', async () => {
    await renderDashboard([renewingService, lowService]);

    expect(screen.getByText(/Low is running low/)).toBeOnTheScreen();
    expect(screen.queryByText(/Claude renews/)).toBeNull();
  });

  test('puts a rejected key before a low balance', async () => {
    await renderDashboard([
      {
        ...lowService,
        apiKey: TEST_API_KEYS.lowBalance,
        lowBalanceThreshold: 50,
      },
      rejectedService,
    ]);

    await pullToRefresh();

    expect(screen.getByText('Old rejected its API key')).toBeOnTheScreen();
    expect(screen.queryByText(/is running low/)).toBeNull();
  });

  test('reports the loss of the network', async () => {
    const { networkStatus } = await renderDashboard([renewingService]);

    await act(async () => networkStatus.setOnline(false));

    expect(
      screen.getByText('No network. Showing saved data.'),
    ).toBeOnTheScreen();
  });
});
