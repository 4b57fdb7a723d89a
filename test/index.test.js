// The picker's package exports omit its Jest setup file.
import '../node_modules/@react-native-documents/picker/jest/build/jest/setup';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import { buildService, buildStoredData } from '../dev/scenarios/builders';
import {
  createKeychainMock,
  createStoreBillingMock,
} from './Native/nativeModuleMocks';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-notify-kit', () => {
  const mock = require('react-native-notify-kit/jest-mock');
  mock.default.getInitialNotification.mockResolvedValue(null);
  return mock;
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// blob-util has no Jest mock.
jest.mock('react-native-blob-util', () => ({ fs: {} }));

NativeModules.RNKeychainManager = createKeychainMock();
NativeModules.StoreBilling = createStoreBillingMock();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [registeredName, getRootComponent] = registerComponent.mock.lastCall;

async function launchApp(services = []) {
  const { storageEntries } = buildStoredData({ services });
  const storage = createAsyncStorage('meterdeck');
  await storage.setMany(Object.fromEntries(storageEntries));

  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findAllByRole('button');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('registers the app under the name in app.json', () => {
  expect(registeredName).toBe(appName);
});

test('shows the cards in the AsyncStorage database', async () => {
  // The transports are the real ones, so the card has no key and no endpoint.
  await launchApp([
    buildService({ providerId: 'custom', name: 'Stored card' }),
  ]);
  expect(screen.getByRole('button', { name: /Stored card/ })).toBeOnTheScreen();
});

test('queries the store and subscribes to its changes at launch', async () => {
  await launchApp();
  expect(NativeModules.StoreBilling.getStatus).toHaveBeenCalled();
  expect(NativeModules.StoreBilling.addListener).toHaveBeenCalled();
});

test('lists the keychain entries at launch', async () => {
  await launchApp();
  const { getAllGenericPasswordServices } = NativeModules.RNKeychainManager;
  expect(getAllGenericPasswordServices).toHaveBeenCalled();
});
