// Installs crypto.getRandomValues, which uuid needs; keep it the first import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { deviceDependencies } from './src/Native/deviceDependencies';

function DeviceApp() {
  return <App dependencies={deviceDependencies} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
