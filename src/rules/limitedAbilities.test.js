import monsters from 'assets/content/monsters.json';
import {allFeatures, statBlock} from 'test/statBlocks';
import {usesOf} from './limitedAbilities';

const usesFor = (name, text = '') =>
  usesOf(statBlock({traits: [{name, text}]}));

const spellUses = text =>
  usesFor('Innate Spellcasting', text).map(({name, max}) => `${name} ${max}`);

test('legendary actions start full', () => {
  expect(usesOf(statBlock({legendaryCount: 3}))).toEqual([
    {
      name: 'Legendary actions',
      kind: 'legendary',
      max: 3,
      left: 3,
      rechargeOn: null,
      rolledRound: 0,
      refilled: 0,
      isSpell: false,
    },
  ]);
});

test.each([
  ['(Recharge 5-6)', 'recharge', 1, 5],
  ['(recharge 4–6)', 'recharge', 1, 4],
  ['(Recharge 6).', 'recharge', 1, 6],
  ['(3/Day)', 'day', 3, null],
  ['(3/ day)', 'day', 3, null],
  ['(3/Day, or 4/Day in Lair)', 'day', 3, null],
  ['(Recharges after a Short or Long Rest)', 'rest', 1, null],
  ['(2/Short Rest)', 'rest', 2, null],
])('"Roar %s" is limited', (limit, kind, max, rechargeOn) => {
  expect(usesFor(`Roar ${limit}`)).toMatchObject([
    {name: 'Roar', kind, max, left: max, rechargeOn},
  ]);
});

test.each(['Roar', 'Roar (Costs 2 Actions)', 'Roar (1/Turn)', 'Roar (0/Day)'])(
  '"%s" has nothing to count',
  name => {
    expect(usesFor(name)).toEqual([]);
  },
);

test('a name keeps the notes beside its limit', () => {
  const [use] = usesFor('Roar (Bear Form Only, Recharge 6)');
  expect(use.name).toBe('Roar (Bear Form Only)');
});

test('each spell of a per-day line has its own count', () => {
  const text =
    'At will: light\n- **3/day each:** *fly*, sleep (rats, mice)\n1/day: wish';
  expect(spellUses(text)).toEqual(['Fly 3', 'Sleep 3', 'Wish 1']);
});

test('spell lines that have run together are told apart', () => {
  expect(spellUses('at will: hex3/day each:fear, fly1/day: wish')).toEqual([
    'Fear 3',
    'Fly 3',
    'Wish 1',
  ]);
});

test('a spell is marked as one', () => {
  expect(usesFor('Spellcasting', '1/day: wish')).toMatchObject([
    {kind: 'day', isSpell: true},
  ]);
});

test('a repeated name gets a number', () => {
  const uses = usesFor('Fly (1/Day)', '2/day: fly');
  expect(uses.map(({name}) => name)).toEqual(['Fly', 'Fly 2']);
});

test('every limit in the name of a bundled feature is counted', () => {
  const named = monsters
    .flatMap(allFeatures)
    .filter(({name}) => /recharge|\/day/i.test(name));
  const counted = monsters
    .flatMap(usesOf)
    .filter(use => !use.isSpell && use.kind !== 'legendary');
  expect(named.length).toBeGreaterThan(100);
  expect(counted).toHaveLength(named.length);
});
