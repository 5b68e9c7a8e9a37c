import { AppRegistry } from 'react-native';
import { App } from './App';
import './src/themes/document.css';

AppRegistry.registerComponent('Paband', () => App);
AppRegistry.runApplication('Paband', { rootTag: document.getElementById('root') });
