import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export const createNetwork = () => {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const subscribe = listener => {
    // Null means "not known yet", which is no reason to disable anything.
    const unsubscribe = NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    );
    // iOS reports no change that happened while the app was in the background.
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      appState.remove();
    };
  };

  return {subscribe};
};
