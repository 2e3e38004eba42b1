import {connectCloud, watchNetwork} from 'store/actions';
import {createTestServices} from 'test/services';
import {startStore} from 'test/startStore';

export const SERVER = {
  issuer: 'https://cloud.example.com',
  clientId: 'emberturn',
  folderUrl: 'https://cloud.example.com/dav',
};

export const startWithFakeCloud = async (cloudServer = SERVER) => {
  const app = await startStore(createTestServices({cloudServer}));
  const stopWatching = app.dispatch(watchNetwork());
  return {...app, cloud: app.services.cloudStore, stopWatching};
};

export const startConnected = async () => {
  const app = await startWithFakeCloud();
  await app.dispatch(connectCloud());
  return app;
};
