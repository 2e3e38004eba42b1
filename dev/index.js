import {nanoid} from '@reduxjs/toolkit';
import {AppRegistry} from 'react-native';
import {createApp} from '../src/app';
import {createBrowserDatabase} from './browserDatabase';
import {browserFiles} from './browserFiles';
import {browserPreferences} from './browserPreferences';
import FakeCloudStore from './FakeCloudStore';

const cloudStore = new FakeCloudStore();
const followNetwork = () => cloudStore.setOnline(navigator.onLine);
window.addEventListener('online', followNetwork);
window.addEventListener('offline', followNetwork);
followNetwork();
// To try a failure from the console: cloudStore.failWith('timeout')
window.cloudStore = cloudStore;

const App = createApp({
  database: createBrowserDatabase(),
  preferences: browserPreferences,
  files: browserFiles,
  cloudStore,
  cloudServer: {issuer: '', clientId: '', folderUrl: ''},
  network: cloudStore.network,
  clipboard: {
    copy: text => navigator.clipboard.writeText(text).catch(console.warn),
  },
  display: {keepAwake: () => {}},
  crashReporter: {report: console.error},
  random: Math.random,
  now: () => new Date().toISOString(),
  newId: nanoid,
});

AppRegistry.registerComponent('Emberturn', () => App);
AppRegistry.runApplication('Emberturn', {
  rootTag: document.getElementById('phone'),
});
