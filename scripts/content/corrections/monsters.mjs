export const FIELDS = [
  ['Azer', {ac: 17, acNote: 'natural armor, shield'}],
  ['Basilisk', {ac: 15}],
  ['Brass Dragon Wyrmling', {xp: 200}],
  ['Cult Fanatic', {hp: 33, hitDice: '6d8+6'}],
  ['Deep Gnome (Svirfneblin)', {xp: 100}],
  ['Dretch', {xp: 50}],
  ['Lizardfolk', {ac: 15, acNote: 'natural armor, shield'}],
  ['Riding Horse', {xp: 50}],
];

export const WORDING = [
  ['Adult Silver Dragon', 'DC 22 Dexterity', 'DC 21 Dexterity'],
  ['Gynosphinx', 'Attack: +9', 'Attack: +8'],
  ['Kraken', '+7 to hit', '+17 to hit'],
];

/** `[action, the monster that has it, the monster that should too]` */
export const COPIED_ACTIONS = [
  ['Change Shape', 'Ancient Bronze Dragon', 'Adult Bronze Dragon'],
  ['Change Shape', 'Ancient Gold Dragon', 'Adult Gold Dragon'],
  ['Change Shape', 'Ancient Silver Dragon', 'Adult Silver Dragon'],
];
