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

const MAGIC_MOUTH = {
  text: [
    'Choose an object that you can see within range and that no other creature wears or carries. Speak a message of up to 25 words, which can take up to 10 minutes to deliver, and name the circumstance that triggers it.',
    'When that happens, a magical mouth appears on the object and says the message in your voice, as loudly as you spoke it. If the object has something like a mouth, as a statue does, the words come from there. You decide when casting whether the spell then ends, or repeats the message at every trigger.',
    'The trigger can be general or detailed, but it must be something seen or heard within 30 feet of the object, such as a creature approaching or a bell ringing.',
  ].join('\n\n'),
};

const oneMoreTarget = kind => ({
  higherLevels: `With a spell slot of 2nd level or higher, you can target one more ${kind} for each slot level above 1st.`,
});

/** Passages that the source garbles or leaves out, in our own words. */
export const RESTATED = [
  ['Animal Friendship', oneMoreTarget('beast')],
  [
    'Dominate Beast',
    {
      higherLevels:
        'You can concentrate for up to 10 minutes with a 5th-level spell slot, up to 1 hour with a 6th-level slot, and up to 8 hours with a slot of 7th level or higher.',
    },
  ],
  ['Fire Shield', FIRE_SHIELD],
  ['Heroism', oneMoreTarget('creature')],
  ['Hold Monster', HOLD_MONSTER],
  ['Magic Mouth', MAGIC_MOUTH],
  [
    'See Invisibility',
    {
      text: 'Until the spell ends, invisible creatures and objects are visible to you. You also see into the Ethereal Plane, whose creatures and objects look ghostly and translucent.',
    },
  ],
  [
    'Shatter',
    {
      higherLevels:
        'With a spell slot of 3rd level or higher, the damage rises by 1d8 for each slot level above 2nd.',
    },
  ],
  [
    'Water Breathing',
    {
      text: 'Up to ten willing creatures that you can see within range can breathe underwater until the spell ends. They can still breathe as they normally do.',
    },
  ],
];

export const WORDING = [
  // Words that change the rule.
  [
    'Conjure Animals',
    'a 7th-level.',
    'a 7th-level slot, and four times as many with a 9th-level slot.',
  ],
  [
    'Create or Destroy Water',
    'rain in a 30-foot cube within range.',
    'rain in a 30-foot cube within range, putting out open flames there.',
  ],
  ['Dominate Beast', 'beguile a creature', 'beguile a beast'],
  ['Find Familiar', 'action modifier', 'attack modifier'],
  ['Phantasmal Killer', 'At the start of', 'At the end of'],
  [
    'Polymorph',
    'A shapechanger automatically succeeds on this saving throw.',
    "Shapechangers and creatures with 0 hit points aren't affected.",
  ],
  ['Spike Growth', 'is cast can make', 'is cast must make'],
  ['True Polymorph', 'becomes permanent', 'lasts until it is dispelled'],
  [
    'True Polymorph',
    "Shapechangers aren't",
    "Shapechangers and creatures with 0 hit points aren't",
  ],
  ['Weird', 'At the start of', 'At the end of'],

  // Typing and scanning slips.
  ['Animal Friendship', 'spells ends', 'spell ends'],
  ['Blight', 'level of higher', 'level or higher'],
  ['Druidcraft', 'faint order', 'faint odor'],
  ['Entangle', 'starting form', 'starting from'],
  ['Floating Disk', 'If can move', 'It can move'],
  ['Hallow', 'as ores', 'as orcs'],
  ['Hideous Laughter', 'target had', 'target has'],
  ['Longstrider', 'each spell slot above', 'each slot level above'],
  ['Magic Circle', 'appear whenever', 'appear wherever'],
  ['Mending', 'no longer than', 'no larger than'],
  ['Moonbeam', '1dl0', '1d10'],
  ['Reincarnate', 'd 100', 'd100'],
  ['Symbol', '10d 10', '10d10'],
  ['Wall of Fire', ' o f ', ' of '],
  ['Wall of Fire', '\n\nThe other side of the wall deals no damage.', ''],
];
