const LAST_CARDS = [
  '***Star.*** One of your ability scores rises by 2. It can pass 20, but not 24.',
  '***Sun.*** You gain 50,000 XP, and a wondrous item that the GM picks at random appears in your hands.',
  "***Talons.*** All the magic items that you wear or carry disintegrate. Artifacts vanish instead, and aren't destroyed.",
  '***Throne.*** You become proficient in Persuasion, and add twice your proficiency bonus to its checks. You also become the rightful owner of a small keep somewhere in the world. Monsters hold it, and you must clear them out to claim it.',
  '***Vizier.*** Once within a year of drawing this card, you can meditate on a question and learn its true answer. The answer helps you solve a puzzle or a dilemma, and comes with the wisdom to apply it.',
  "***The Void.*** Your soul is trapped in an object, in a place that the GM chooses and one or more powerful beings guard. Until it is freed, your body is incapacitated. A wish spell can't restore your soul, but it reveals where the object is. You draw no more cards.",
];

export const FIELDS = [
  ['Hammer of Thunderbolts', {attunement: false}],
  ['Staff of Swarming Insects', {rarity: 'rare'}],
  ['Staff of the Python', {rarity: 'uncommon'}],
];

const END_OF_SKULL = "can't be restored to life.";

export const WORDING = [
  [
    'Deck of Many Things',
    END_OF_SKULL,
    [END_OF_SKULL, ...LAST_CARDS].join('\n\n'),
  ],
];

/** Items that the source lacks, in the shape of its rows. */
export const MISSING_ROWS = [
  {
    name: 'Shield, +1, +2, or +3',
    type: 'Armor',
    rarity: 'varies',
    description:
      "Armor (shield)\n\nWhile you hold this shield, you have a bonus to AC on top of the shield's normal bonus.",
  },
];
