import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import LinearGradient from 'react-native-linear-gradient';
import { createConnectionChecker } from '../Api/connectionCheckApi';
import { typedExchangeRates } from '../Api/ratesApi';
import { billing } from './billing';
import DeviceSafeAreaProvider from './DeviceSafeAreaProvider';
import { fileSystem } from './fileSystem';
import { keychain } from './keychain';
import { networkStatus } from './networkStatus';
import { notifications } from './notifications';

// Changing the name opens an empty database on existing installations.
const DATABASE_NAME = 'meterdeck';

export const deviceDependencies = {
  storage: createAsyncStorage(DATABASE_NAME),
  keychain,
  fetch: global.fetch,
  checkConnection: createConnectionChecker(() => new XMLHttpRequest()),
  networkStatus,
  billing,
  exchangeRates: typedExchangeRates,
  clipboard: { getString: () => Clipboard.getString() },
  notifications,
  fileSystem,
  getSystemLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  SafeAreaProvider: DeviceSafeAreaProvider,
  LinearGradient,
};
