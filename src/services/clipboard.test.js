import Clipboard from '@react-native-clipboard/clipboard';
import {createClipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('copied text reaches the clipboard', () => {
  createClipboard().copy('Goblin 2');

  expect(Clipboard.setString).toHaveBeenCalledWith('Goblin 2');
});
