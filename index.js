import { AppRegistry } from 'react-native';
import app from './app.json';
import { launch } from './src/store/lifecycle';
import { App } from './src/views/App';

launch();
AppRegistry.registerComponent(app.name, () => App);
