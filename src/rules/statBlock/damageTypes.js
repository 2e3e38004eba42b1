export const PHYSICAL_TYPES = ['bludgeoning', 'piercing', 'slashing'];

export const DAMAGE_TYPES = [
  'acid',
  'bludgeoning',
  'cold',
  'fire',
  'force',
  'lightning',
  'necrotic',
  'piercing',
  'poison',
  'psychic',
  'radiant',
  'slashing',
  'thunder',
];

// Cold iron is a metal.
const TYPE_NAME = new RegExp(
  `\\b(?:${DAMAGE_TYPES.join('|')})\\b(?![ -]iron)`,
  'g',
);

export const typesNamedIn = text => text.toLowerCase().match(TYPE_NAME) ?? [];
