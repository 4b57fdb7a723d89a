import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MOCK_URLS } from '../../dev/mockProviders/mockUrls';
import {
  getTimeHoursAgo,
  listResultRows,
  renderCardDetail,
} from '../support/cardDetail';
import { openCard, pressButton } from '../support/userActions';

// One result a day, oldest first; durationMs is 100 plus the age in days.
const dailyResults = Array.from({ length: 12 }, (_, age) => ({
  startedAt: getTimeHoursAgo(age * 24),
  durationMs: 100 + age,
})).reverse();

test('explains the check before the first result', async () => {
  await renderCardDetail();
  expect(screen.getByText(/^No checks yet/)).toBeOnTheScreen();
  expect(
    screen.getByText(/not model speed or account access/),
  ).toBeOnTheScreen();
});

test.each([
  ['https://api.deepseek.com/models', 'Reachable · HTTP 401', /^\d+ ms$/],
  [MOCK_URLS.serverError, 'Server error · HTTP 502', /^\d+ ms$/],
  [MOCK_URLS.unreachable, 'Unreachable', /^—$/],
])(
  'lists the result of checking %s',
  async (endpointUrl, outcome, duration) => {
    await renderCardDetail({ checkConfig: { endpointUrl } });
    await pressButton('Run check');
    expect(listResultRows()).toEqual([
      [
        outcome,
        expect.stringMatching(duration),
        `09:41 · ${new URL(endpointUrl).hostname}`,
      ],
    ]);
  },
);

test('announces a new result', async () => {
  await renderCardDetail();
  await pressButton('Run check');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Reachable · HTTP 401, 142 ms',
  );
});

test('lists the last 10 results across days, newest first', async () => {
  await renderCardDetail({ results: dailyResults });

  const rows = listResultRows();
  expect(rows).toHaveLength(10);
  expect(rows[1]).toEqual([
    'Reachable · HTTP 200',
    '101 ms',
    'Yesterday 09:41 · api.deepseek.com',
  ]);
  expect(rows[9][1]).toBe('109 ms');
});

test('offers a retry when earlier results cannot be read', async () => {
  const { storage, restartApp } = await renderCardDetail({
    results: dailyResults,
  });
  await restartApp();
  storage.failOn('getMany');
  await openCard('Work');
  expect(listResultRows()).toHaveLength(1);

  storage.clearFailures();
  await pressButton(/^Earlier results couldn't be read/);

  expect(listResultRows()).toHaveLength(10);
});

test('offers no check and no history without an endpoint', async () => {
  await renderCardDetail({ providerId: 'custom' });
  expect(screen.queryByRole('button', { name: 'Run check' })).toBeNull();
  expect(screen.queryByText('Latency')).toBeNull();
});
