import { AppRegistry } from 'react-native';
import app from '../app.json';
import '../index';
import { store } from '../src/store/state';

/** Screen readers choose their voice by the page's language. */
const markLanguage = () => (document.documentElement.lang = store.getState().pilot.settings.lang);
markLanguage();
store.subscribe(markLanguage);

AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
