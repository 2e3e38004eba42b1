import {BackHandler} from 'react-native';

/** A browser has no Android back button, so Escape stands in for it on sheets. */
export const standInForBackButton = () => {
  const handlers = new Set();
  BackHandler.addEventListener = (_, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  const handleKey = ({key}) => {
    if (key === 'Escape') {
      [...handlers].reverse().some(handler => handler());
    }
  };
  window.addEventListener('keydown', handleKey, {capture: true});
};
