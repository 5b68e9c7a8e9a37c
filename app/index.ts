// First, because ids and the storage key need the crypto global that it installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { registerBackgroundSync } from './src/services/sync/background-sync';

AppRegistry.registerComponent(name, () => App);
registerBackgroundSync();
