import {nanoid} from '@reduxjs/toolkit';
import {AppRegistry} from 'react-native';
import {CLOUD_SERVER} from 'assets/config';
import {createClipboard} from 'services/clipboard';
import {createCloudStore} from 'services/cloud/cloudStore';
import {createCrashReporter} from 'services/crashReporter';
import {createDatabaseDriver} from 'services/database';
import {createDisplay} from 'services/display';
import {createFiles} from 'services/files';
import {createNetwork} from 'services/network';
import {createPreferences} from 'services/preferences';
import {name as appName} from './app.json';
import {createApp} from './src/app';

const services = {
  database: createDatabaseDriver(),
  preferences: createPreferences(),
  files: createFiles(),
  network: createNetwork(),
  cloudStore: createCloudStore(),
  cloudServer: CLOUD_SERVER,
  clipboard: createClipboard(),
  display: createDisplay(),
  crashReporter: createCrashReporter(),
  random: Math.random,
  now: () => new Date().toISOString(),
  newId: () => nanoid(),
};

const App = createApp(services);

AppRegistry.registerComponent(appName, () => App);
