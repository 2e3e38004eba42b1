const area = shape => ({range: `Self (${shape})`});
const reaction = trigger => ({
  castingTime: `1 reaction, which you take when ${trigger}`,
});

const FIRE_SHIELD = {
  text: [
    'Thin flames surround you until the spell ends. They give bright light in a 10-foot radius and dim light for 10 feet more. You can use an action to end the spell early.',
    'Choose a warm shield, which gives you resistance to cold damage, or a chill shield, which gives you resistance to fire damage.',
    'Whenever a creature within 5 feet of you hits you with a melee attack, it takes 2d8 damage: fire from a warm shield, or cold from a chill one.',
  ].join('\n\n'),
};

const HOLD_MONSTER = {
  text: 'One creature that you can see within range must succeed on a Wisdom saving throw or be paralyzed until the spell ends. Undead are not affected. The target repeats the saving throw at the end of each of its turns, and a success ends the spell on it.',
  higherLevels:
    'With a spell slot of 6th level or higher, you can target one more creature for each slot level above 5th. The targets must be within 30 feet of each other when you choose them.',
};

export const FIELDS = [
  ['Antilife Shell', area('10-foot radius')],
  ['Antimagic Field', area('10-foot-radius sphere')],
  ['Burning Hands', area('15-foot cone')],
  ['Color Spray', area('15-foot cone')],
  ['Cone of Cold', area('60-foot cone')],
  ['Control Weather', area('5-mile radius')],
  ['Fear', area('30-foot cone')],
  ['Globe of Invulnerability', area('10-foot radius')],
  ['Gust of Wind', area('60-foot line')],
  ['Lightning Bolt', area('100-foot line')],
  ['Prismatic Spray', area('60-foot cone')],
  ['Speak with Plants', area('30-foot radius')],
  ['Spirit Guardians', area('15-foot radius')],
  ['Sunbeam', area('60-foot line')],
  ['Thunderwave', area('15-foot cube')],
  ['Tiny Hut', area('10-foot-radius hemisphere')],

  ['Mass Cure Wounds', {school: 'Evocation'}],
  ['Mass Heal', {school: 'Evocation'}],
  ['Revivify', {school: 'Necromancy'}],

  ['Arcane Eye', {classes: ['Wizard']}],
  ['Create Food and Water', {classes: ['Cleric', 'Paladin']}],
  ['Divination', {classes: ['Cleric']}],
  ['Faerie Fire', {classes: ['Bard', 'Druid']}],
  ['Meld Into Stone', {classes: ['Cleric', 'Druid']}],

  ['Counterspell', reaction('you see a creature within 60 feet cast a spell')],
  ['Feather Fall', reaction('you or a creature within 60 feet falls')],
  [
    'Hellish Rebuke',
    reaction('a creature that you can see within 60 feet damages you'),
  ],
  ['Shield', reaction('an attack hits you or magic missile targets you')],
  ['Plant Growth', {castingTime: '1 action or 8 hours'}],

  ['Fire Shield', FIRE_SHIELD],
  ['Hold Monster', HOLD_MONSTER],
];

export const WORDING = [
  ['Moonbeam', '1dl0', '1d10'],
  ['Symbol', '10d 10', '10d10'],
];
