const ABILITY_IN_LOWER_CASE =
  /\b(strength|dexterity|constitution|intelligence|wisdom|charisma)(?= saving| check)/g;

export const capitalize = text => text[0].toUpperCase() + text.slice(1);

/** `[fault, repair]`, applied in this order. */
const REPAIRS = [
  // A typed dash, but not a table's rule.
  [/(?<![-:])--(?![-:])/g, '—'],
  // Scanning slips: doubled spaces, " ." and a sentence split over paragraphs.
  [/ {2,}/g, ' '],
  [/ \.(?!\.)/g, '.'],
  [/\n\n(?=[a-z])/g, ' '],
  [/(\d)gp/g, '$1 gp'],
  [ABILITY_IN_LOWER_CASE, capitalize],

  // A one-line text with no full stop, unless it ends in a list of spells.
  [/^(?!.*At will:).*[a-z]$/, '$&.'],

  // Table rows that are left open, or have blank lines between them.
  [/^\|.*[^|\n]$/gm, '$& |'],
  [/\|\n\n(?=\|)/g, '|\n'],

  // A table's caption, which comes as a heading, "Name (table)" or bare.
  [/^(?:#+ )?([\w ]+?)(?: \(table\))?(?=\n\n\|)/gm, '**$1**'],

  // Footnotes use a dagger, since Markdown reads a star as a bullet or emphasis.
  [/(?<=[a-z])\*(?=[,\n]| \|)/g, '†'],
  [/^\* (?<=†.*)/gms, '\n† '],
  [/^\* /gm, '- '],

  // A run-in heading, such as "Sleep Breath." inside Breath Weapons.
  [/^[A-Z][\w']+(?: (?:[A-Z(][\w)]+|by|to|the))*\.(?= )/gm, '***$&***'],

  // One bullet for each line of a spell list or of an object's statistics.
  [/^(?=At will:|\d\/day|Cantrips \()/gm, '- '],
  [
    /^(Armor Class|Hit Points|Speed|Damage Immunities|Senses|Languages):? /gm,
    '- **$1** ',
  ],
  [/^(- .*)\n\n(?=- )/gm, '$1\n'],
  [/\n{3,}/g, '\n\n'],
];

/** Repairs the faults that run through all of the source's rules text. */
export const repairMarkdown = text =>
  REPAIRS.reduce(
    (repaired, [fault, repair]) => repaired.replace(fault, repair),
    text.trim(),
  );
