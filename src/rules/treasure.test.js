import fc from 'fast-check';
import items from 'assets/content/items.json';
import artObjects from 'assets/tables/artObjects.json';
import gems from 'assets/tables/gems.json';
import hoardCoins from 'assets/tables/hoardCoins.json';
import hoardItems from 'assets/tables/hoardItems.json';
import hoardValuables from 'assets/tables/hoardValuables.json';
import individualCoins from 'assets/tables/individualCoins.json';
import {seededRandom} from 'test/dice';
import {sum} from './sum';
import {
  COINS,
  CR_BANDS,
  crBandOf,
  rollTreasure,
  treasureValue,
} from './treasure';

const NOTHING = {cp: 0, sp: 0, ep: 0, gp: 0, pp: 0, gems: [], art: []};

const coinValue = treasure => treasureValue({...treasure, gems: [], art: []});

const forAny = (kind, check) =>
  fc.assert(
    fc.property(fc.constantFrom(...CR_BANDS), fc.integer(), (crBand, seed) => {
      check(rollTreasure({kind, crBand, items}, seededRandom(seed)));
    }),
  );

describe('the tables', () => {
  test.each(
    Object.entries({individualCoins, hoardCoins, hoardValuables, hoardItems}),
  )('%s covers 1 to 100 in every band', (_, table) => {
    for (const band of CR_BANDS) {
      const ends = table[band].map(row => row.upTo);
      expect(ends).toEqual([...new Set(ends)].sort((a, b) => a - b));
      expect(ends.at(-1)).toBe(100);
    }
  });

  test.each(Object.entries({gems, artObjects}))(
    'there are at least 40 %s',
    (_, table) => {
      expect(new Set(Object.values(table).flat()).size).toBeGreaterThanOrEqual(
        40,
      );
    },
  );

  test.each([
    ['1/8', '0-4'],
    ['4', '0-4'],
    ['5', '5-10'],
    ['10', '5-10'],
    ['16', '11-16'],
    ['17', '17+'],
  ])('CR %s is in band %s', (cr, band) => {
    expect(crBandOf(cr)).toBe(band);
  });
});

test('individual treasure is some coins and nothing else', () => {
  forAny('individual', treasure => {
    expect(coinValue(treasure)).toBeGreaterThan(0);
    expect(treasure).toMatchObject({gems: [], art: [], itemIds: []});
  });
});

describe('a hoard', () => {
  // 50 on the item table of this band is two uncommon items.
  const twoUncommonFrom = choices =>
    rollTreasure(
      {kind: 'hoard', crBand: '5-10', items: choices},
      seededRandom().willRoll(100, 50),
    ).itemIds.sort();
  const item = (id, rarity) => ({id, name: id, rarity});

  test.each([
    ['0-4', 200],
    ['5-10', 4000],
    ['11-16', 30000],
    ['17+', 300000],
  ])('of band %s averages about %i gp in coins', (crBand, expected) => {
    const random = seededRandom();
    const values = Array.from({length: 1000}, () =>
      coinValue(rollTreasure({kind: 'hoard', crBand, items: []}, random)),
    );
    expect(sum(values) / values.length / expected).toBeCloseTo(1, 1);
  });

  test('holds only items that exist, by their names, and no artifact', () => {
    const eligible = items.filter(({rarity}) => rarity !== 'artifact');
    const nameOf = itemId => eligible.find(({id}) => id === itemId).name;
    forAny('hoard', ({itemIds, itemNames}) => {
      expect(itemNames).toEqual(itemIds.map(nameOf));
    });
  });

  test('draws different items of the rarity that its row names', () => {
    const choices = [
      item('a', 'uncommon'),
      item('b', 'rare'),
      item('c', 'uncommon'),
    ];
    expect(twoUncommonFrom(choices)).toEqual(['a', 'c']);
  });

  test('has no items when none has that rarity', () => {
    expect(twoUncommonFrom([item('b', 'rare')])).toEqual([]);
  });

  test('has at most six lines of gems and art, each with its price', () => {
    forAny('hoard', treasure => {
      const lines = [...treasure.gems, ...treasure.art];
      const wording = /^(\D+ \([\d,]+ gp\)|\d+ × \D+ \([\d,]+ gp each\))$/;
      expect(lines.length).toBeLessThanOrEqual(6);
      expect(lines.filter(line => !wording.test(line))).toEqual([]);
    });
  });
});

describe('the total value', () => {
  test('counts each coin at its rate, most valuable first', () => {
    const values = COINS.map(coin => treasureValue({...NOTHING, [coin]: 3}));
    expect(values).toEqual([30, 3, 1.5, 0.3, 0.03]);
  });

  test('adds up coins, gems and art', () => {
    expect(
      treasureValue({
        ...NOTHING,
        gp: 5,
        gems: ['3 × Moss agate (10 gp each)'],
        art: ['Harp (6,000 gp)'],
      }),
    ).toBe(6035);
  });

  test.each([
    ['2x Ruby 1500GP each', 3000],
    ['4 pearls, 2.5 gp each', 10],
    ['4 pearls (100 gp)', 100],
    ['Glass bead (5 sp)', 0.5],
    ['A map of 3 islands', 0],
  ])('reads the edited line "%s" as %d gp', (line, value) => {
    expect(treasureValue({...NOTHING, gems: [line]})).toBe(value);
  });
});
