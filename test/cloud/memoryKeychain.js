// The part of react-native-keychain that the app uses.

export const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = jest.fn(
  async ({service}) => entries.get(service) ?? false,
);

export const setGenericPassword = jest.fn(
  async (username, password, {service, accessible}) => {
    entries.set(service, {username, password, accessible});
    return {service};
  },
);

export const resetGenericPassword = jest.fn(async ({service}) => {
  entries.delete(service);
  return true;
});
