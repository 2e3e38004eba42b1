import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const createDisplay = () => ({
  keepAwake: isOn => (isOn ? activateKeepAwake() : deactivateKeepAwake()),
});
