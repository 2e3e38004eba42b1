export const readSettings = async db => {
  const rows = await db.select('settings');
  return Object.fromEntries(rows.map(({id, value}) => [id, value]));
};

/** The change that stores these settings, for use in any write. */
export const settingsChange = values => ({
  table: 'settings',
  put: Object.entries(values).map(([id, value]) => ({id, value})),
});
