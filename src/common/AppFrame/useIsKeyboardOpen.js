import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android only reports the keyboard once it has moved.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

export const useIsKeyboardOpen = () => {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOW, () => setIsOpen(true)),
      Keyboard.addListener(HIDE, () => setIsOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isOpen;
};
