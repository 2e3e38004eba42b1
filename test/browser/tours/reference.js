const openEntry = async (phone, segment, name) => {
  await phone.tap(segment, 'radio');
  await phone.type(`Search ${segment.toLowerCase()}`, name);
  await phone.tap(name);
};

const compendium = async (phone, look) => {
  await phone.tap('Compendium', 'tab');
  await phone.type('Search monsters', 'young');
  await phone.tap('CR');
  await phone.tap('CR 5', 'checkbox');
  await phone.tap('CR 10', 'checkbox');
  await look('cr-filter');
  await phone.tap('Done');
  await look('compendium');
  await phone.type('Search monsters', 'zzz');
  await look('no-matches');
  await phone.tap('Clear filters');
  await openEntry(phone, 'Monsters', 'Goblin');
  await look('stat-block');
  await phone.tap('Add to encounter');
  await look('add-to-encounter');
  await phone.tap('Close');
  await phone.tap('Duplicate to edit');
  await phone.type('AC', '');
  await phone.tap('Save');
  await look('monster-form');
  await phone.find('Remove action 1').scrollIntoViewIfNeeded();
  await look('monster-form-actions');
  await phone.type('AC', 16);
  await phone.tap('Save');
  await look('custom-monster');
  await phone.tap('Back');
  await openEntry(phone, 'Monsters', 'Lich');
  await phone.find('fireball', 'link').scrollIntoViewIfNeeded();
  await look('caster');
  await phone.tap('Back');
  await openEntry(phone, 'Spells', 'Teleport');
  await look('spell');
  await phone.text('Mishap').scrollIntoViewIfNeeded();
  await look('spell-table');
  await phone.tap('Back');
  await phone.tap('Items', 'radio');
  await look('items');
  await openEntry(phone, 'Items', 'Wand of Wonder');
  await look('item');
};

const tools = async (phone, look) => {
  await phone.tap('Tools', 'tab');
  await phone.tap('Roll');
  await look('dice-empty');
  await phone.tap('Advantage', 'checkbox');
  for (const expression of ['8d6', '2d6+3', '1d20+5']) {
    await phone.type('Dice expression', expression);
    await phone.tap('Roll');
  }
  await look('dice');
  await phone.tap('Treasure', 'radio');
  await phone.tap('Hoard', 'radio');
  await phone.tap('CR 11-16', 'radio');
  await phone.tap('Generate');
  await look('treasure');
  await phone.tap('Names', 'radio');
  await phone.tap('Generate 10 names');
  await look('names');
  await phone.tap('Player Tracker', 'tab');
  await look('tracker-empty');
  await phone.tap('Set name and hit points');
  await phone.type('Name', 'Mira');
  await phone.type('Max HP', 24);
  await phone.tap('Save');
  for (const [name, length] of [
    ['Bless', /10 rounds/],
    ['Poisoned', /3 rounds/],
    ['Mage Armor', /removed/],
    ['Shield', /1 round/],
  ]) {
    await phone.tap('Add effect');
    await phone.type('Effect name', name);
    await phone.tap(length);
    await phone.find(`Remove ${name}`).waitFor();
    await phone.page.getByRole('dialog').waitFor({state: 'hidden'});
  }
  await phone.tap('Next round');
  await look('tracker');
};

const settings = async (phone, look) => {
  await phone.tap('Settings', 'tab');
  await look('settings');
  await phone.tap('Connect cloud storage');
  await phone.tap('Connect');
  await look('cloud-server');
  await phone.tap('Close');
  await phone.chooseFile('notes.json', '{\n"format": 1,\n"monsters": [}');
  await phone.page.getByRole('alert').waitFor();
  await look('import-failed');
  await phone.tap('Close');
  const book = JSON.stringify({
    format: 1,
    monsters: [{id: 'hound', name: 'Ash Hound', ac: 12, hp: 9, cr: 1}, {}],
  });
  await phone.chooseFile('hounds.json', book);
  await phone.find('Done').waitFor();
  await look('import-summary');
  await phone.tap('Done');
  await phone.chooseFile('hounds.json', book);
  await phone.find('Replace').waitFor();
  await look('import-conflict');
  await phone.tap('Cancel');
  await phone.page.context().setOffline(true);
  await phone.text("You're offline").waitFor();
  await look('offline');
  await phone.tap('Your sources');
  await look('sources');
  await phone.tap('Close');
  await phone.tap('Delete all user data');
  await look('delete-all');
  await phone.tap('Cancel');
  await phone.find('Licences and credits').scrollIntoViewIfNeeded();
  await look('settings-about');
  await phone.tap('Licences and credits');
  await look('licences');
};

module.exports = {compendium, tools, settings};
