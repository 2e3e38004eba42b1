const {test, expect, draft} = require('./fixtures');

const damage = async (phone, name, amount) => {
  await phone.tap(new RegExp(`^${name} hit points`));
  await phone.typeOnPad(amount);
  await phone.tap('Damage');
};

test('a whole fight survives a reload in mid-round', async ({phone, page}) => {
  await phone.tap('Create encounter');
  await phone.tap('Add member');
  await phone.type('Name', 'Mira');
  await phone.tap('Save');
  await phone.tap('Add monsters');
  await phone.type('Search monsters', '2 gob');
  await phone.tap('Add Goblin');
  await phone.tap('Start combat');
  await phone.tap('Roll initiative');
  await phone.typeOnPad(30);
  await phone.tap('Done');
  await damage(phone, 'Goblin 1', 7);
  await phone.tap('Next turn');

  await page.reload();
  await phone.tap(/^Encounter 1/);
  await expect(phone.find('Goblin 1', 'group')).toContainText('Defeated');
  await expect(phone.find('Goblin 2', 'group')).toContainText('Now');

  await damage(phone, 'Goblin 2', 9);
  await phone.tap('End combat');
  await phone.tap('Confirm');
  await phone.tap('Back');
  await expect(phone.find(/Completed$/)).toContainText('100 XP each');
});

test('swiping a row offers Duplicate and Delete', async ({phone, page}) => {
  await phone.restore({encounters: [draft('The ford', {wolf: 3})]});
  const {x, y, width, height} = await phone.find(/^The ford/).boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, {steps: 12});
  await page.mouse.up();

  await expect(phone.find('Delete')).toBeVisible();
  await phone.tap('Duplicate');
  await expect(phone.text('2 encounters')).toBeVisible();
});

test('the list follows the turn', async ({phone}) => {
  await phone.restore({encounters: [draft('The horde', {goblin: 30})]});
  await phone.tap(/^The horde/);
  await phone.tap('Start combat');

  for (let turn = 1; turn < 20; turn++) {
    await phone.tap('Next turn');
  }

  await expect(
    phone.find('Goblin 20', 'group').getByText('Now'),
  ).toBeInViewport();
});

test('a row that grows moves the next one down', async ({phone}) => {
  await phone.restore({encounters: [draft('The ford', {wolf: 1})]});
  await phone.tap(/^The ford/);
  await phone.tap('Start combat');
  await damage(phone, 'Wolf', 1);
  const gap = async () => {
    const upper = await phone.find('Mira', 'group').boundingBox();
    const lower = await phone.find('Ondry', 'group').boundingBox();
    return lower.y - upper.y - upper.height;
  };
  const before = await gap();

  await damage(phone, 'Mira', 24);

  await expect(phone.text(/^Death saves/)).toBeVisible();
  await expect.poll(gap).toBeCloseTo(before, 0);
});

test('scrolling reaches the last monster', async ({phone, page}) => {
  await phone.tap('Compendium', 'tab');
  await phone.find('Aboleth').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10000);
    await expect(phone.find('Zombie')).toBeInViewport({timeout: 300});
  }).toPass();
});
