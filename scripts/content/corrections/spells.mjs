const area = shape => ({range: `Self (${shape})`});
const reaction = trigger => ({
  castingTime: `1 reaction, which you take when ${trigger}`,
});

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

  ['Etherealness', {duration: 'Up to 8 hours'}],
  ['Glyph of Warding', {duration: 'Until dispelled or triggered'}],
  ['Prestidigitation', {duration: 'Up to 1 hour'}],
  ['Symbol', {duration: 'Until dispelled or triggered'}],
  ['Thaumaturgy', {duration: 'Up to 1 minute'}],
];
