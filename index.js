import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidAdapters } from './src/platform/android';
import { createHttpAttendanceApi } from './src/services/api';

const adapters = createAndroidAdapters();

function AndroidApp() {
  return createElement(App, { adapters, createApi: createHttpAttendanceApi });
}

AppRegistry.registerComponent(appName, () => AndroidApp);
