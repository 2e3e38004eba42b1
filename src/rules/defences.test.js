import {DAMAGE_TYPES, resolveDamage} from './defences';

const WEAPONS = 'bludgeoning, piercing, and slashing from nonmagical weapons';

const take = (amount, type, defences, choices) =>
  resolveDamage({
    parts: [{amount, type}],
    saved: false,
    accepted: false,
    defences,
    ...choices,
  });

const resistedBy = resistances =>
  DAMAGE_TYPES.filter(type => take(10, type, {resistances}).amount === 5);

test('with no defences, damage is as dealt', () => {
  expect(take(9, 'fire')).toEqual({amount: 9, applied: [], qualified: []});
});

test.each([
  ['resistances', 4, 'resistant'],
  ['immunities', 0, 'immune'],
  ['vulnerabilities', 18, 'vulnerable'],
])('plain %s turn 9 into %i by themselves', (field, amount, kind) => {
  expect(take(9, 'fire', {[field]: 'Cold, Fire'})).toEqual({
    amount,
    applied: [kind],
    qualified: [],
  });
});

test('27, saved and resisted, is 6', () => {
  expect(take(27, 'fire', {resistances: 'fire'}, {saved: true}).amount).toBe(6);
});

test('resistance rounds down before vulnerability doubles', () => {
  const defences = {resistances: 'fire', vulnerabilities: 'fire'};
  expect(take(9, 'fire', defences).amount).toBe(8);
});

test('immunity leaves nothing for other defences to do', () => {
  const defences = {immunities: 'fire', vulnerabilities: 'fire'};
  expect(take(9, 'fire', defences).applied).toEqual(['immune']);
});

test('damage with no type meets no defence', () => {
  expect(
    take(9, null, {immunities: `fire; ${WEAPONS}`}, {accepted: true}),
  ).toEqual({amount: 9, applied: [], qualified: []});
});

test('parts are added up by type, and each type meets its own defence', () => {
  const parts = [
    {amount: 3, type: 'fire'},
    {amount: 10, type: 'cold'},
    {amount: 3, type: 'fire'},
  ];
  expect(resolveDamage({parts, defences: {resistances: 'fire'}}).amount).toBe(
    13,
  );
});

test('a qualified defence is shown and not applied', () => {
  expect(take(9, 'piercing', {resistances: `cold, ${WEAPONS}`})).toEqual({
    amount: 9,
    applied: [],
    qualified: [`Resistant: ${WEAPONS}`],
  });
});

test('a qualified defence applies once the GM accepts it', () => {
  expect(take(9, 'piercing', {immunities: WEAPONS}, {accepted: true})).toEqual({
    amount: 0,
    applied: ['immune'],
    qualified: [`Immune: ${WEAPONS}`],
  });
});

test('two resistances to one type halve it once', () => {
  const defences = {resistances: 'fire; fire from spells'};
  expect(take(8, 'fire', defences, {accepted: true}).amount).toBe(4);
});

test('a qualified defence against other types is not shown', () => {
  const resistances = `${WEAPONS} that aren't cold iron`;
  expect(take(9, 'cold', {resistances}).qualified).toEqual([]);
});

test('a defence against a source is shown for every type', () => {
  const {qualified} = take(9, 'fire', {resistances: 'damage from spells'});
  expect(qualified).toEqual(['Resistant: damage from spells']);
});

test.each([
  [`cold, fire; ${WEAPONS}`, ['cold', 'fire']],
  [`cold, fire, ${WEAPONS}`, ['cold', 'fire']],
  [`${WEAPONS}, fire`, ['fire']],
  ['cold and fire damage.', ['cold', 'fire']],
  ['fire, damage from nonmagical weapons', ['fire']],
  ['lightning, ranged weapons', ['lightning']],
  [
    'bludgeoning; piercing and slashing from nonmagical attacks',
    ['bludgeoning'],
  ],
  ['fire, nonmagical bludgeoning, piercing, slashing', ['fire']],
  ['bludgeoning, piercing, slashing (nonmagical)', []],
  ['bludgeoning, piercing, slashing, from nonmagical weapons', []],
  ['bludgeoning, piercing, slashing; from nonmagical weapons', []],
  ['bludgeoning; piercing; slashing from nonmagical weapons', []],
  ['bludgeoning; piercing; and slashing; from nonmagical weapons', []],
  ['cold, fire (only while in shadow)', []],
  ['cold, fire, except from magic weapons', []],
  ['all but force, radiant', []],
])('of "%s", only %j apply by themselves', (resistances, types) => {
  expect(resistedBy(resistances)).toEqual(types);
});
