const isObject = value => typeof value === 'object' && value !== null;

const hasSameParts = (a, b) =>
  Object.keys(a).length === Object.keys(b).length &&
  Object.keys(a).every(key => key in b && a[key] === b[key]);

// Records are matched by id, since they may have moved. All else goes by its place.
const keepItems = (old, fresh) => {
  const byKey = new Map(old.map((item, index) => [item?.id ?? index, item]));
  return fresh.map((item, index) =>
    keepUnchanged(byKey.get(item?.id ?? index), item),
  );
};

const keepFields = (old, fresh) =>
  Object.fromEntries(
    Object.entries(fresh).map(([key, value]) => [
      key,
      keepUnchanged(old[key], value),
    ]),
  );

/** Equal to `fresh`, but made of the old objects wherever those still hold, so they don't redraw. */
export const keepUnchanged = (old, fresh) => {
  if (
    !isObject(old) ||
    !isObject(fresh) ||
    Array.isArray(old) !== Array.isArray(fresh)
  ) {
    return fresh;
  }
  const kept = (Array.isArray(fresh) ? keepItems : keepFields)(old, fresh);
  return hasSameParts(old, kept) ? old : kept;
};
