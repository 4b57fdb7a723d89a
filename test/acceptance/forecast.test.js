import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { renderCardDetail } from '../support/cardDetail';
import { getCard, openCard, pressButton } from '../support/userActions';

function createBalanceResponse(total) {
  const balance = { currency: 'CNY', total_balance: String(total) };
  return new Response(JSON.stringify({ balance_infos: [balance] }));
}

/** Refreshes a DeepSeek card once a day, with each of `totals` as the reply. */
async function refreshDaily(totals) {
  const fetch = jest.fn();
  const app = await renderCardDetail(
    { apiKey: TEST_API_KEYS.valid },
    { fetch },
  );
  for (const total of totals) {
    jest.setSystemTime(Date.now() + millisecondsInDay);
    fetch.mockResolvedValueOnce(createBalanceResponse(total));
    await pressButton('Refresh');
  }
  return app;
}

test('daily refreshes give a forecast that survives a restart', async () => {
  const { restartApp } = await refreshDaily([90, 86.4]);

  await restartApp();
  await openCard('Work');

  expect(
    screen.getByText('Lasts about 24 days at CN¥3.60 a day'),
  ).toBeOnTheScreen();
});

test('a top-up leaves the daily spend unchanged', async () => {
  await refreshDaily([90, 86.4, 182]);

  expect(
    screen.getByText('Lasts about 50 days at CN¥3.60 a day'),
  ).toBeOnTheScreen();
});

test('a forecast under 3 days marks the Dashboard card as low', async () => {
  await refreshDaily([10, 6.4]);

  await pressButton('Back');

  expect(getCard('Work')).toHaveTextContent(/Low balance/);
});
