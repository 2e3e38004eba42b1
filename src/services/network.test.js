import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';
import {createNetwork} from './network';

// The library's own JavaScript runs, since that is what would poll.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const {getCurrentState} = NativeModules.RNCNetInfo;

const settle = () => jest.advanceTimersByTimeAsync(0);

const announce = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});

const subscribe = async () => {
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);
  await settle();
  return {listener, unsubscribe};
};

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
});

test('a listener hears the present state', async () => {
  const {listener} = await subscribe();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([
  [false, false],
  [null, true],
])('when isConnected is %s, online is %s', async (isConnected, isOnline) => {
  const {listener} = await subscribe();
  listener.mockClear();

  announce(isConnected);

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test('watching the network makes no request', async () => {
  await subscribe();

  await jest.advanceTimersByTimeAsync(5 * 60 * 1000);

  expect(fetch).not.toHaveBeenCalled();
});

test('a change missed in the background is heard on returning', async () => {
  const {listener} = await subscribe();
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  getCurrentState.mockResolvedValue({type: 'none', isConnected: false});

  changeAppState('active');
  await settle();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('unsubscribing stops both listeners', async () => {
  const {listener, unsubscribe} = await subscribe();
  const appState = AppState.addEventListener.mock.results.at(-1).value;

  unsubscribe();
  announce(false);

  expect(listener).not.toHaveBeenCalledWith(false);
  expect(appState.remove).toHaveBeenCalled();
});
