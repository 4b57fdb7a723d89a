import { act, screen } from '@testing-library/react-native';
import { buildService } from '../../dev/scenarios/builders';
import { TEST_API_KEYS } from '../../dev/testApiKeys';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  getCard,
  openCard,
  pressButton,
  pullToRefresh,
} from '../support/userActions';

test('a card that was pulled while offline refreshes when the network returns', async () => {
  const { networkStatus } = await renderApp({
    services: () => [
      buildService({ apiKey: TEST_API_KEYS.valid, snapshot: { total: 5 } }),
    ],
    isOnline: false,
  });
  await pullToRefresh();

  await act(async () => networkStatus.setOnline(true));
  await advanceTime(1000);

  expect(getCard('DeepSeek')).toHaveAccessibleName(/CN¥86\.40/);
});

describe('when Refresh of a rejected key reaches no server', () => {
  async function failRefresh() {
    const app = await renderApp({
      services: () => [buildService({ apiKey: TEST_API_KEYS.wrong })],
    });
    await openCard('DeepSeek');
    app.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressButton('Refresh');
    return app;
  }

  test('the cause is shown', async () => {
    await failRefresh();

    expect(screen.getByText(/server couldn't be reached/)).toBeOnTheScreen();
  });

  test('a later launch does not send the key', async () => {
    const { fetch, restartApp } = await failRefresh();
    fetch.mockClear();

    jest.setSystemTime(Date.now() + 60 * 60 * 1000);
    await restartApp();
    await advanceTime(1000);

    expect(fetch).not.toHaveBeenCalled();
  });
});
