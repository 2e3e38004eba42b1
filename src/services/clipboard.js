import Clipboard from '@react-native-clipboard/clipboard';

export const createClipboard = () => ({
  copy: text => Clipboard.setString(text),
});
