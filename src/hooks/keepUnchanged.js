const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Fresh data that reuses the old objects wherever they are equal, so those don't redraw. */
export const keepUnchanged = (old, fresh) => {
  if (old && isSame(old, fresh)) {
    return old;
  }
  if (!old?.rows) {
    return fresh;
  }
  const oldRows = new Map(old.rows.map(row => [row.id, row]));
  return {
    ...fresh,
    rows: fresh.rows.map(row => keepUnchanged(oldRows.get(row.id), row)),
  };
};
