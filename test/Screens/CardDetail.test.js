import { act, screen } from '@testing-library/react-native';
import { PixelRatio, ScrollView } from 'react-native';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { recordSpend } from '../../src/Utils/spendForecast';
import {
  getTileValues,
  getTimeHoursAgo,
  listTexts,
  renderCardDetail,
} from '../support/cardDetail';
import { pressButton } from '../support/userActions';

/** A card with `total` left after spending CN¥3.60 a day for two days. */
function createSpendingService(total, snapshotOverrides) {
  const [earlier, latest] = [2, 0].map(dayCount => ({
    fetchedAt: getTimeHoursAgo(dayCount * 24),
    currency: 'CNY',
    total: total + dayCount * 3.6,
    granted: null,
    toppedUp: null,
    windows: [],
  }));
  return {
    apiKey: TEST_API_KEYS.valid,
    snapshot: { ...latest, ...snapshotOverrides },
    spendRecord: recordSpend(recordSpend(undefined, earlier), latest),
  };
}

const getHeadline = () => listTexts(screen.getByTestId('headline'));

afterEach(() => jest.restoreAllMocks());

describe('headline', () => {
  test.each([
    [86.4, 'CN¥86.40', 'Lasts about 24 days at CN¥3.60 a day'],
    [4, 'CN¥4.00', 'Lasts about 1 day at CN¥3.60 a day'],
    [1, 'CN¥1.00', 'Lasts less than a day at CN¥3.60 a day'],
  ])('forecasts a balance of %d', async (total, ...expectedLines) => {
    await renderCardDetail(createSpendingService(total));
    expect(getHeadline()).toEqual(expectedLines);
  });

  test('replaces the forecast with the time of stale values', async () => {
    await renderCardDetail(
      createSpendingService(86.4, {
        status: 'network_error',
        reason: 'timeout',
        fetchedAt: getTimeHoursAgo(12),
        failedAt: getTimeHoursAgo(0),
      }),
    );
    expect(getHeadline()).toEqual([
      'CN¥86.40',
      'Available balance · as of yesterday 21:41',
    ]);
  });

  test('shows the price of a card without a balance', async () => {
    await renderCardDetail({ providerId: 'claude', plan: { renewalDay: 11 } });
    expect(getHeadline()).toEqual(['$10.00', 'Per month · Renews tomorrow']);
  });

  test('shows the host of a card with neither', async () => {
    await renderCardDetail({
      providerId: 'custom',
      checkConfig: { endpointUrl: 'https://llm.example.com/health' },
    });
    expect(getHeadline()).toEqual(['llm.example.com', 'No plan']);
  });

  test.each([
    [1, false],
    [2, true],
  ])(
    'at text scale %d, scrolls with the content: %s',
    async (scale, isScrolled) => {
      jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
      await renderCardDetail({ plan: {} });

      const content = screen.UNSAFE_getAllByType(ScrollView).pop();
      expect(listTexts(content).includes('$10.00')).toBe(isScrolled);
    },
  );
});

describe('low balance', () => {
  test.each([
    ['under 3 days of forecast', createSpendingService(7), true],
    [
      'under the threshold',
      { ...createSpendingService(86.4), lowBalanceThreshold: 100 },
      true,
    ],
    ['with 24 days of forecast', createSpendingService(86.4), false],
  ])('badge %s', async (_, serviceOptions, isShown) => {
    await renderCardDetail(serviceOptions);
    expect(screen.queryByText('Low balance') !== null).toBe(isShown);
  });
});

describe('plan', () => {
  test('names the preset beside its price', async () => {
    await renderCardDetail({
      providerId: 'claude',
      plan: { presetId: 'claude-pro', monthlyPrice: 20 },
    });
    expect(getTileValues('Pro')).toEqual(['$20.00 / month']);
  });

  test("shows next month's date on the renewal day", async () => {
    await renderCardDetail({ plan: { renewalDay: 10 } });
    expect(screen.getByText('Renewed today')).toBeOnTheScreen();
    expect(getTileValues('Next renewal')).toEqual(['Mar 10']);
  });
});

test.each(['Edit', 'Add plan', 'Add endpoint'])(
  '%s opens the editor',
  async label => {
    await renderCardDetail({ providerId: 'custom' });
    await pressButton(label);
    expect(screen.getByDisplayValue('Work')).toBeOnTheScreen();
  },
);

test('a pressed reminder opens its card without the results of the open card', async () => {
  const services = [
    buildService({ name: 'Work', results: [{}] }),
    buildService({ providerId: 'claude' }),
  ];
  const { notifications } = await renderCardDetail({}, { services });

  await act(async () => notifications.pressReminder(services[1].card.id));

  expect(
    await screen.findByRole('heading', { name: 'Claude' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^No checks yet/)).toBeOnTheScreen();
});
