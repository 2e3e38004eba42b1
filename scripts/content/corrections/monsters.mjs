export const FIELDS = [
  ['Azer', {ac: 17, acNote: 'natural armor, shield'}],
  ['Basilisk', {ac: 15}],
  ['Lizardfolk', {ac: 15, acNote: 'natural armor, shield'}],

  ['Ankheg', {acNote: 'natural armor, 11 while prone'}],
  [/^(Archmage|Mage)$/, {acNote: '15 with mage armor'}],
  [/^(Druid|Dryad)$/, {acNote: '16 with barkskin'}],
  ['Frost Giant', {acNote: 'patchwork armor'}],
  [/^(Giant Goat|Hunter Shark)$/, {acNote: 'natural armor'}],
  ['Skeleton', {acNote: 'armor scraps'}],
  ['Warhorse Skeleton', {acNote: 'barding scraps'}],
  [/^Were(rat|tiger)/, {acNote: ''}],

  ['Cult Fanatic', {hp: 33, hitDice: '6d8+6'}],

  ['Brass Dragon Wyrmling', {xp: 200}],
  ['Deep Gnome (Svirfneblin)', {xp: 100}],
  ['Dretch', {xp: 50}],
  ['Riding Horse', {xp: 50}],

  ['Adult Brass Dragon', {speed: '40 ft., burrow 30 ft., fly 80 ft.'}],
  ['Crocodile', {speed: '20 ft., swim 30 ft.'}],
  ['Giant Wasp', {speed: '10 ft., fly 50 ft.'}],
  ['Vampire, Mist Form', {speed: '0 ft., fly 20 ft. (hover)'}],

  ['Black Bear', {skills: 'Perception +3'}],
  ['Half-Red Dragon Veteran', {skills: 'Athletics +5, Perception +2'}],
  ['Swarm of Ravens', {skills: 'Perception +5'}],
  [/^Werewolf/, {skills: 'Perception +4, Stealth +3'}],

  ['Blink Dog', {senses: 'passive Perception 13'}],
  ['Hunter Shark', {senses: 'blindsight 30 ft., passive Perception 12'}],
  ['Spider', {senses: 'darkvision 30 ft., passive Perception 10'}],

  ['Imp', {subtype: 'devil, shapechanger'}],
  ['Quasit', {subtype: 'demon, shapechanger'}],
  [/^Were/, {subtype: 'human, shapechanger'}],

  ['Doppelganger', {alignment: 'neutral'}],
  ['Ice Devil', {immunities: 'cold, fire, poison'}],
  ['Manticore', {languages: 'Common'}],
  ['Vampire, Bat Form', {size: 'Tiny'}],
  [/^Werebear, (Bear|Hybrid)/, {size: 'Large'}],
];

export const WORDING = [
  // Words that change the rule.
  [/./, 'blinded, blinded', 'blinded, deafened'],
  [/./, 'charmed, blinded', 'charmed, deafened'],
  ['Adult Silver Dragon', 'DC 22 Dexterity', 'DC 21 Dexterity'],
  ['Assassin', '13 (4d6)', '14 (4d6)'],
  ['Black Pudding', 'charmed, exhaustion', 'charmed, deafened, exhaustion'],
  [
    'Ettercap',
    'to bludgeoning damage',
    'to bludgeoning, poison, and psychic damage',
  ],
  ['Giant Rat (Diseased)', '3 (1d4 + 2)', '4 (1d4 + 2)'],
  ['Gynosphinx', 'Attack: +9', 'Attack: +8'],
  ['Kraken', '+7 to hit', '+17 to hit'],
  ['Lich', 'Each living creature', 'Each non-undead creature'],
  ['Magmin', 'Until a target', 'Until a creature'],
  ['Solar', '190 hit points', '100 hit points'],
  ['Spy', '+5, Stealth', '+5, Sleight of Hand +4, Stealth'],

  // Typing and scanning slips.
  [/./, 'spell casting', 'spellcasting'],
  [/Dragon/, /\ban (?=[2-79]0-foot)/g, 'a '],
  ['Efreeti', 'the djinni', 'the efreeti'],
  ['Gargoyle', 'motion less', 'motionless'],
  ['Harpy', 'the must move', 'the target must move'],
  ['Lamia', / (?=At will:|\d\/day)/g, '\n- '],
  ['Mimic', "isn 't", "isn't"],
  [/^Vampire/, 'sun light', 'sunlight'],
  [/^Vampire/, /vampire's bit\b/g, "vampire's bite"],
];

/** `[action, the monster that has it, the monster that should too]` */
export const COPIED_ACTIONS = [
  ['Change Shape', 'Ancient Bronze Dragon', 'Adult Bronze Dragon'],
  ['Change Shape', 'Ancient Gold Dragon', 'Adult Gold Dragon'],
  ['Change Shape', 'Ancient Silver Dragon', 'Adult Silver Dragon'],
];
