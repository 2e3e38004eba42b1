const REST_OF_THE_DECK = [
  "The avatar is a Medium undead with AC 20, half its summoner's hit point maximum, and 16 in every ability. It walks or flies 60 feet, hovers, and has darkvision and truesight to 60 feet. It is immune to necrotic and poison damage, and can't be turned, charmed, frightened, paralyzed, petrified, poisoned or knocked unconscious. It passes through creatures and objects as difficult terrain, and takes 5 (1d10) force damage if it ends its turn inside an object. As an action, its scythe deals 7 (1d8 + 3) slashing damage plus 4 (1d8) necrotic damage to a creature within 5 feet.",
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

const STRAY_CAPITALS =
  /(?<=[a-z,] )(Bonus Action|Cursed|Effect|Hit Points|Hostile|Resistance|Saving Throws|Targets|The Six|Your Turn|Attack and Damage Rolls|Magic Weapon)\b/g;

export const WORDING = [
  [/./, STRAY_CAPITALS, words => words.toLowerCase()],
  [
    'Belt of Dwarvenkind',
    'damage.\n\nYou can speak',
    'damage.\n\nYou have darkvision to 60 feet.\n\nYou can speak',
  ],
  [
    'Figurine of Wondrous Power',
    'Giant Fly\n\nLarge beast, unaligned',
    '**Giant Fly**\n*Large beast, unaligned*',
  ],
  ['Candle of Invocation', '1stlevel', '1st-level'],
  [
    'Deck of Many Things',
    /can't be restored to life\.$/g,
    ['$&', ...REST_OF_THE_DECK].join('\n\n'),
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
