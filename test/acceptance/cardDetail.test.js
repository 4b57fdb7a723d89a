import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { createConnectionChecker } from '../../src/Api/connectionCheckApi';
import {
  getTileValues,
  listResultRows,
  renderCardDetail,
} from '../support/cardDetail';
import { advanceTime } from '../support/renderApp';
import { openCard, pressButton } from '../support/userActions';

/** An XMLHttpRequest that opens no socket and never changes state. */
const createUnansweredRequest = () => ({
  open: jest.fn(),
  setRequestHeader: jest.fn(),
  send: jest.fn(),
  abort: jest.fn(),
});

test('check 5: Refresh shows the DeepSeek balances with currency and time', async () => {
  await renderCardDetail({ apiKey: TEST_API_KEYS.valid });

  await pressButton('Refresh');

  expect(getTileValues('Total', 'Granted', 'Topped up')).toEqual([
    'CN¥86.40',
    'CN¥6.40',
    'CN¥80.00',
  ]);
  expect(screen.getByText('Updated just now, 09:41')).toBeOnTheScreen();
});

test('check 6: Refresh with a wrong key shows "Key rejected"', async () => {
  await renderCardDetail({ apiKey: TEST_API_KEYS.wrong });

  await pressButton('Refresh');

  expect(screen.getByText('Key rejected – check it in Edit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled();
});

test('check 7: an endpoint that never answers times out after 2 s', async () => {
  const request = createUnansweredRequest();
  const { restartApp } = await renderCardDetail(
    { checkConfig: { endpointUrl: 'https://10.255.255.1', timeoutMs: 2000 } },
    { checkConnection: createConnectionChecker(() => request) },
  );
  const expectedRows = [['Timed out', '—', '09:41 · 10.255.255.1']];

  fireEvent.press(screen.getByRole('button', { name: 'Run check' }));
  await advanceTime(1900);
  expect(screen.getByRole('button', { name: 'Run check' })).toBeBusy();
  expect(listResultRows()).toEqual([]);

  await advanceTime(200);
  expect(listResultRows()).toEqual(expectedRows);
  expect(request.abort).toHaveBeenCalled();

  await restartApp();
  await openCard('Work');
  expect(listResultRows()).toEqual(expectedRows);
});

test.each([
  ['http://192.168.1.20:3000', '192.168.1.20'],
  ['http://[2001:db8::7]', '2001:db8::7'],
])('check 8: hideIps masks the address of %s', async (endpointUrl, address) => {
  await renderCardDetail(
    { providerId: 'custom', checkConfig: { endpointUrl }, results: [{}] },
    { settings: { hideIps: true } },
  );

  expect(listResultRows()[0][2]).toBe('09:41 · •••.•••.•••.•••');
  expect(screen.queryByText(address, { exact: false })).toBeNull();
  expect(screen.queryByLabelText(address, { exact: false })).toBeNull();
});

test('check 9: renewal day 31 falls on Feb 28', async () => {
  await renderCardDetail(
    { plan: { renewalDay: 31 } },
    { now: new Date(2027, 1, 10) },
  );

  expect(getTileValues('Next renewal')).toEqual(['Feb 28']);
  expect(screen.getByText('In 18 days')).toBeOnTheScreen();
});

test('check 11: offline disables the check and keeps stored data', async () => {
  const { checkConnection } = await renderCardDetail(
    { apiKey: TEST_API_KEYS.valid, snapshot: { currency: 'CNY', total: 86.4 } },
    { isOnline: false },
  );

  await pressButton('No network');
  expect(screen.getByRole('button', { name: 'No network' })).toBeDisabled();
  expect(checkConnection).not.toHaveBeenCalled();

  await pressButton('Back');
  expect(
    screen.getByRole('button', { name: /^Work,.*CN¥86.40/ }),
  ).toBeOnTheScreen();
});
