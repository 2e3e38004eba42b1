import fc from 'fast-check';
import {seededRandom} from 'test/dice';
import {ANCESTRIES, GENDERS, generateNames} from './names';

const manyNames = (ancestry, gender, batches) => {
  const random = seededRandom();
  return Array.from({length: batches}, () =>
    generateNames({ancestry, gender}, random),
  ).flat();
};

const givenNames = (ancestry, gender) =>
  new Set(manyNames(ancestry, gender, 100).map(name => name.split(' ')[0]));

const inBoth = (some, others) => [...some].filter(name => others.has(name));

test('there are at least nine ancestries', () => {
  expect(ANCESTRIES.length).toBeGreaterThanOrEqual(9);
});

test('every batch has ten different names', () => {
  const requests = fc.record({
    ancestry: fc.constantFrom(...ANCESTRIES),
    gender: fc.constantFrom(...GENDERS),
  });
  fc.assert(
    fc.property(requests, fc.integer(), (request, seed) => {
      expect(new Set(generateNames(request, seededRandom(seed))).size).toBe(10);
    }),
  );
});

test('the names differ even when every roll is the same', () => {
  const names = generateNames({ancestry: 'Elf', gender: 'any'}, () => 0);
  expect(new Set(names).size).toBe(10);
});

test.each(['feminine', 'masculine'])('"any" includes %s names', gender => {
  expect(
    inBoth(givenNames('Dwarf', 'any'), givenNames('Dwarf', gender)),
  ).not.toEqual([]);
});

describe.each(ANCESTRIES)('%s names', ancestry => {
  test.each(GENDERS)('number over 1,000 for %s', gender => {
    expect(new Set(manyNames(ancestry, gender, 120)).size).toBeGreaterThan(
      1000,
    );
  });

  test('differ between feminine and masculine', () => {
    expect(
      inBoth(
        givenNames(ancestry, 'feminine'),
        givenNames(ancestry, 'masculine'),
      ),
    ).toEqual([]);
  });

  test('are two capitalised words with no tripled letter', () => {
    const odd = manyNames(ancestry, 'any', 300).filter(
      name => !/^[A-Z][a-z]+ [A-Z][a-z]+$/.test(name) || /(.)\1\1/.test(name),
    );
    expect(odd).toEqual([]);
  });
});
