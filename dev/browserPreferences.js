const KEY = 'emberturn-preferences';

const read = () => JSON.parse(localStorage.getItem(KEY) ?? '{}');

export const browserPreferences = {
  load: async () => read(),
  save: async values =>
    localStorage.setItem(KEY, JSON.stringify({...read(), ...values})),
  clear: async () => localStorage.removeItem(KEY),
};
