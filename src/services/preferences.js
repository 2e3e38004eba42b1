import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const mapValues = (object, convert) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value)]),
  );

/** Each preference has its own key, so one save never undoes another. */
export const createPreferences = () => {
  const storage = createAsyncStorage('preferences');
  return {
    load: async () =>
      mapValues(await storage.getMany(await storage.getAllKeys()), JSON.parse),
    save: values => storage.setMany(mapValues(values, JSON.stringify)),
    clear: () => storage.clear(),
  };
};
