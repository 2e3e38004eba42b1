const {test, expect, draft} = require('./fixtures');

test.beforeEach(async ({phone}) => {
  await phone.restore({encounters: [draft('The bridge', {ogre: 4})]});
  await phone.tap(/^The bridge/);
  await phone.tap('Start combat');
  await phone.tap('Roll initiative');
  await phone.tap('Close');
});

const ogre = (phone, number) => phone.find(`Ogre ${number}`, 'group');

const dealSeven = async phone => {
  await phone.tap(/^Ogre 1 hit points/);
  await phone.typeOnPad(7);
  await phone.tap('Damage');
};

test('7 damage to one monster is 2 taps and 1 value', async ({phone}) => {
  const inputs = await phone.count(() => dealSeven(phone));

  await expect(ogre(phone, 1)).toContainText('52 / 59');
  expect(inputs).toEqual({taps: 2, values: 1});
});

test('a fireball on four, two saving, is 7 taps and 1 value', async ({
  phone,
}) => {
  const inputs = await phone.count(async () => {
    await phone.tap(/^Ogre 1 hit points/);
    await phone.typeOnPad(28);
    await phone.tap('More targets');
    await phone.tap('Fire', 'checkbox');
    await phone.tap('Ogre 2', 'checkbox');
    await phone.tap('Ogre 3 saved', 'checkbox');
    await phone.tap('Ogre 4 saved', 'checkbox');
    await phone.tap('Damage');
  });

  for (const [index, hp] of [31, 31, 45, 45].entries()) {
    await expect(ogre(phone, index + 1)).toContainText(`${hp} / 59`);
  }
  expect(inputs).toEqual({taps: 7, values: 1});
});

test('Poisoned for 3 rounds is 3 taps', async ({phone}) => {
  const inputs = await phone.count(async () => {
    await phone.tap('Add effect to Ogre 1');
    await phone.tap('Poisoned', 'radio');
    await phone.tap('Add for 3 rounds');
  });

  await expect(ogre(phone, 1)).toContainText('Poisoned · 3');
  expect(inputs).toEqual({taps: 3, values: 0});
});

test('taking back wrong damage is 1 tap', async ({phone}) => {
  await dealSeven(phone);

  const inputs = await phone.count(() => phone.tap('Undo'));

  await expect(ogre(phone, 1)).toContainText('59 / 59');
  expect(inputs).toEqual({taps: 1, values: 0});
});

test('an attack and its damage are 1 tap', async ({phone}) => {
  const inputs = await phone.count(() => phone.tap('Greatclub +6'));

  await expect(phone.text(/^\d+ to hit · \d+ bludgeoning$/)).toBeVisible();
  expect(inputs).toEqual({taps: 1, values: 0});
});
