import {Keyboard} from 'react-native';
import DiscardDialog from 'common/ConfirmDialog/DiscardDialog';

/**
 * The open sheets, bottom first. They live outside React's state, so that
 * opening one redraws the host and nothing behind it.
 */
export const createSheetStack = () => {
  let state = {layers: [], isOpen: false};
  let nextKey = 0;
  const listeners = new Set();

  const set = next => {
    state = next;
    listeners.forEach(listener => listener());
  };

  const show = (beneath, element) => {
    Keyboard.dismiss();
    const layer = {key: nextKey++, element, isDirty: false};
    set({layers: [...beneath, layer], isOpen: true});
  };

  // The layers stay until `clear`, so a sheet keeps its content as it slides away.
  const close = () => {
    Keyboard.dismiss();
    set({...state, isOpen: false});
  };

  const open = element => show([], element);
  const push = element => show(state.isOpen ? state.layers : [], element);

  const back = () =>
    state.layers.length > 1
      ? set({...state, layers: state.layers.slice(0, -1)})
      : close();

  const dismiss = () =>
    state.isOpen && state.layers.at(-1).isDirty
      ? push(<DiscardDialog onDiscard={close} />)
      : back();

  return {
    open,
    push,
    back,
    dismiss,
    close,
    clear: () => {
      if (!state.isOpen) {
        set({layers: [], isOpen: false});
      }
    },
    isShowing: layer => state.isOpen && state.layers.at(-1) === layer,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
