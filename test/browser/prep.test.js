const {test, expect, PARTY} = require('./fixtures');

test.beforeEach(({phone}) =>
  phone.restore({parties: [{name: 'Lanterns', characters: PARTY}]}),
);

test('from the picker to round 1 is at most 9 taps and 6 values', async ({
  phone,
}) => {
  await phone.tap('New encounter');
  await phone.tap('Add monsters');

  const {taps, values} = await phone.count(async () => {
    await phone.type('Search monsters', '4 gob');
    await phone.tap('Add Goblin');
    await expect(phone.find('Search monsters', 'textbox')).toBeEmpty();
    await phone.type('Search monsters', 'bugb');
    await phone.tap('Add Bugbear');
    await phone.tap('Start combat');
    await phone.tap('Roll initiative');
    for (const [index, {name}] of PARTY.entries()) {
      await expect(phone.find(name, 'dialog')).toBeVisible();
      await phone.typeOnPad(19 - index);
      await phone.tap(index < PARTY.length - 1 ? 'Next' : 'Done');
    }
  });

  await expect(phone.find(/ initiative, \d+$/)).toHaveCount(9);
  expect(taps).toBeLessThanOrEqual(9);
  expect(values).toBeLessThanOrEqual(6);
});

test('a suggested Hard fight starts in 4 taps', async ({phone}) => {
  const {taps} = await phone.count(async () => {
    await phone.tap('New encounter');
    await phone.tap('Suggest an encounter');
    await phone.tap('Hard', 'radio');
    await phone.tap('Start combat');
  });

  await expect(phone.text('Round 1')).toBeVisible();
  await phone.tap('Encounters', 'tab');
  await expect(phone.find(/, Hard, Party of 4, Active/)).toBeVisible();
  expect(taps).toBe(4);
});
