// Fixed, so that every build of the same content has the same version.
const UPDATED_AT = '2016-05-04T00:00:00.000Z';

/** Encounters and backups refer to these ids, so this rule must not change. */
export const idOf = name => {
  const words = name
    .toLowerCase()
    .replaceAll("'", '')
    .match(/[a-z0-9]+/g);
  return ['srd', ...words].join('-');
};

/** Adds the fields that every bundled monster, spell and item has. */
export const toBundledEntry = record => ({
  id: idOf(record.name),
  source: 'SRD 5.1',
  isCustom: false,
  updatedAt: UPDATED_AT,
  ...record,
});
