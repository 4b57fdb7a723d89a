import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildService } from '../../dev/scenarios/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { openSettings } from '../support/userActions';

const { announceForAccessibility } = AccessibilityInfo;

function renderDashboard() {
  return renderApp({
    services: [buildService({})],
    settings: { refreshOnOpen: false },
  });
}

async function goOffline(networkStatus) {
  announceForAccessibility.mockClear();
  await act(async () => networkStatus.setOnline(false));
  await advanceTime();
}

test('the focused screen announces a new notice', async () => {
  const { networkStatus } = await renderDashboard();

  await goOffline(networkStatus);

  expect(announceForAccessibility.mock.calls).toEqual([
    ['No network. Showing saved data.'],
  ]);
});

test('a screen under the focused one announces nothing', async () => {
  const { networkStatus } = await renderDashboard();
  await openSettings();

  await goOffline(networkStatus);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
