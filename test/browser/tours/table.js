const {PARTY, draft} = require('../fixtures');

const LONG_NAME =
  'The very long night under the drowned observatory of the last cartographer';

const preparing = async (phone, look) => {
  await look('encounters-empty');
  await phone.tap('Parties');
  await look('parties-empty');
  await phone.tap('Back');
  await phone.tap('Create encounter');
  await look('editor-empty');
  await phone.tap('Add member');
  await phone.type('Level', 21);
  await phone.type('Max HP', 'x');
  await phone.tap('Save');
  await look('member-errors');
  await phone.tap('Close');
  await look('discard');
  await phone.tap('Discard changes');
  await phone.tap('Back');
  await phone.restore({
    parties: [
      {
        name: 'The Lanterns',
        characters: [{...PARTY[0], currentHp: 9}, ...PARTY.slice(1)],
      },
    ],
    encounters: [
      draft('The flooded crypt', {ghoul: 2, zombie: 3}),
      draft(LONG_NAME, {'young-red-dragon': 1}),
    ],
  });
  await look('encounters');
  await phone.tap('Parties');
  await look('parties');
  await phone.tap('The Lanterns');
  await look('party');
  await phone.tap('Encounters', 'tab');
  await phone.tap('New encounter');
  await phone.tap('Suggest an encounter');
  await look('suggestion');
  await phone.tap('Close');
  await phone.tap('Add monsters');
  await phone.type('Search monsters', '4 gob');
  await phone.tap('Add Goblin');
  await phone.text('4 × Goblin').waitFor();
  await phone.type('Search monsters', 'bu');
  await phone.tap('Add Bugbear');
  await look('picker');
  await phone.tap('Done');
  await look('editor');
  await phone.tap('More actions');
  await look('editor-menu');
};

const startFight = async (phone, monsters) => {
  await phone.restore({encounters: [draft('Ash on the pass', monsters)]});
  await phone.tap(/^Ash on the pass/);
  await phone.tap('Start combat');
};

const fighting = async (phone, look) => {
  await startFight(phone, {'adult-red-dragon': 1, wight: 2});
  await look('combat-start');
  await phone.tap(/^Adult Red Dragon initiative/);
  await phone.typeOnPad(24);
  await look('initiative');
  await phone.tap('Done');
  await phone.tap('Roll initiative');
  for (const [index, {name}] of PARTY.entries()) {
    await phone.find(name, 'dialog').waitFor();
    await phone.typeOnPad([25, 23, 2, 1][index]);
    await phone.tap(index < 3 ? 'Next' : 'Done');
  }
  await phone.tap('Add effect to Torvald');
  await look('add-effect');
  await phone.type('Effect name', 'Bless');
  await phone.tap('Targets, timing and concentration');
  await look('add-spell');
  await phone.tap('Add effect');
  await phone.tap('Next turn');
  await phone.tap('Bite +14');
  await look('combat');
  await phone.tap('Apply to…');
  await phone.tap('Torvald', 'checkbox');
  await look('attack-targets');
  await phone.tap('Close');
  await phone.tap(/^Wight 1 hit points/);
  await phone.typeOnPad(12);
  await look('number-pad');
  await phone.tap('More targets');
  await phone.tap('Bludgeoning', 'checkbox');
  await phone.tap('Wight 2 saved', 'checkbox');
  await look('area-damage');
  await phone.tap('Damage');
  for (const state of ['concentration', 'death-saves']) {
    await phone.tap(/^Mira hit points/);
    await phone.typeOnPad(15);
    await phone.tap('Damage');
    await look(state);
  }
  await phone.tap('Adult Red Dragon details');
  await look('combatant');
  await phone.tap('Edit');
  await look('edit-combatant');
  await phone.tap('Save');
  await phone.tap('Add combatant');
  await look('add-combatant');
  await phone.tap('Quick combatant or player');
  await phone.type('Name', LONG_NAME);
  await phone.type('Max HP', 9999);
  await phone.tap('Add');
  await phone.tap('Previous turn');
  await phone.tap('Add effect to Mira');
  await phone.tap('Prone', 'radio');
  await phone.tap('Add for 2 rounds');
  await look('dying-turn');
  await phone.tap('Prone, 2 rounds');
  await look('condition');
  await phone.tap('Close');
  await phone.tap('More actions');
  await phone.tap('Fight log');
  await look('fight-log');
  await phone.tap('Close');
  await phone.tap('More actions');
  await phone.tap('End combat');
  await phone.tap('Hoard');
  await look('xp-summary');
  await phone.tap('Confirm and keep treasure');
  await look('completed');
};

module.exports = {preparing, fighting};
