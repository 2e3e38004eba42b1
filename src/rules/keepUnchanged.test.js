import fc from 'fast-check';
import {keepUnchanged} from './keepUnchanged';

// Few keys and values, so that two of these often overlap.
const anyData = fc.anything({
  key: fc.constantFrom('id', 'rows', '0'),
  values: [fc.constantFrom(null, 0, 1, 'a')],
  maxDepth: 3,
});

test('the result always equals the fresh data', () =>
  fc.assert(
    fc.property(anyData, anyData, (old, fresh) => {
      expect(keepUnchanged(old, fresh)).toEqual(fresh);
    }),
  ));

test('data that has not changed is the old object', () =>
  fc.assert(
    fc.property(fc.json(), text => {
      const old = JSON.parse(text);

      expect(keepUnchanged(old, JSON.parse(text))).toBe(old);
    }),
  ));

test('a record that only moved is the old object', () => {
  const mira = {id: 'mira', effects: []};

  const {rows} = keepUnchanged(
    {rows: [mira]},
    {rows: [{id: 'new'}, {id: 'mira', effects: []}]},
  );

  expect(rows[1]).toBe(mira);
});
