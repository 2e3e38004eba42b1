import FakeCloudStore from 'dev/FakeCloudStore';
import {seededRandom} from './dice';
import FakeCrashReporter from './FakeCrashReporter';
import TestDatabase from './TestDatabase';

const createPreferences = () => {
  let stored = {};
  return {
    load: async () => stored,
    save: async values => {
      stored = {...stored, ...values};
    },
    clear: async () => {
      stored = {};
    },
  };
};

const createClock = () => {
  let seconds = 0;
  return () => new Date(Date.UTC(2027, 0, 1, 12, 0, seconds++)).toISOString();
};

const createIds = () => {
  let count = 0;
  return () => `id-${++count}`;
};

const createCloud = () => {
  const cloudStore = new FakeCloudStore();
  const cloudServer = {issuer: '', clientId: '', folderUrl: ''};
  return {cloudStore, cloudServer, network: cloudStore.network};
};

/** One phone's services. Starting the app twice on them is a restart. */
export const createTestServices = overrides => ({
  database: new TestDatabase(),
  preferences: createPreferences(),
  files: {
    share: jest.fn(async () => ({isCancelled: false})),
    pick: jest.fn(async () => null),
    clearCache: jest.fn(async () => {}),
  },
  ...createCloud(),
  clipboard: {copy: jest.fn()},
  display: {keepAwake: jest.fn()},
  crashReporter: new FakeCrashReporter(),
  random: seededRandom(),
  now: createClock(),
  newId: createIds(),
  ...overrides,
});
