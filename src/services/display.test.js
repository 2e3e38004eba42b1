import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createDisplay} from './display';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays awake until it is let go', () => {
  const {keepAwake} = createDisplay();

  keepAwake(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  keepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
