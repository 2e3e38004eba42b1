const BEFORE_SECTION = /\n\n(?=\*\*\*.+ \(.+\)\.\*\*\*)/;
const SECTION = /^\*\*\*(.+?) \((.+?)\)\.\*\*\* (.+)/s;
const BONUS_BY_RARITY =
  / The bonus is determined by [^.]+\.| determined by the wand's rarity/;

/** One item for each bonus. `rarities` lists those of +1, +2 and +3. */
const byBonus = rarities => item =>
  rarities.map((rarity, index) => ({
    name: item.name.replace('+1, +2, or +3', `+${index + 1}`),
    rarity,
    text: item.text
      .replace(BONUS_BY_RARITY, '')
      .replace('a bonus', `a +${index + 1} bonus`),
  }));

/** One item for each row of the text's table, or two for "Frost/stone giant". */
const byTableRow = nameOf => item => {
  const [header, , ...rows] = item.text
    .match(/^\|.+\|$/gm)
    .map(line => line.split(/ *\| */).slice(1, -1));
  return rows.flatMap(cells =>
    cells[0].split(/ *\/ */).map(label => ({
      name: nameOf(label.replace(/\b[a-z]/g, letter => letter.toUpperCase())),
      rarity: cells[header.indexOf('Rarity')].toLowerCase(),
    })),
  );
};

/** One item for each section like "***Agility (Very Rare).***". */
const bySection = item => {
  const [introduction, ...sections] = item.text.split(BEFORE_SECTION);
  return sections.map(section => {
    const [, title, rarity, text] = section.match(SECTION);
    return {
      name: `${item.name} (${title})`,
      rarity: rarity.toLowerCase(),
      text: `${introduction}\n\n***${title}.*** ${text}`,
    };
  });
};

/** One item for each entry of `{kind: rarity}`. */
const byKind = rarities => item =>
  Object.entries(rarities).map(([kind, rarity]) => ({
    name: `${item.name} (${kind})`,
    rarity,
  }));

const giantStrength = label => `${label.split(' ')[0]} Giant Strength`;
const byUsualBonus = byBonus(['uncommon', 'rare', 'very rare']);

const SPLITS = {
  'Ammunition, +1, +2, or +3': byUsualBonus,
  'Armor, +1, +2, or +3': byBonus(['rare', 'very rare', 'legendary']),
  'Belt of Giant Strength': byTableRow(row => `Belt of ${giantStrength(row)}`),
  'Figurine of Wondrous Power': bySection,
  'Horn of Valhalla': byKind({
    Silver: 'rare',
    Brass: 'rare',
    Bronze: 'very rare',
    Iron: 'legendary',
  }),
  'Ioun Stone': bySection,
  'Potion of Giant Strength': byTableRow(
    row => `Potion of ${giantStrength(row)}`,
  ),
  'Potion of Healing': byTableRow(row => `Potion of ${row}`),
  'Shield, +1, +2, or +3': byUsualBonus,
  'Spell Scroll': byTableRow(
    row => `Spell Scroll (${row === 'Cantrip' ? row : `${row} Level`})`,
  ),
  'Wand of the War Mage, +1, +2, or +3': byUsualBonus,
  'Weapon, +1, +2, or +3': byUsualBonus,
};

/** The concrete items behind one whose rarity "varies", so hoards can hold them. */
export const variantsOf = item => {
  const variants = SPLITS[item.name]?.(item) ?? [];
  if (variants.length === 0) {
    throw new Error(`Found no variants of ${item.name}`);
  }
  return variants.map(variant => ({...item, ...variant}));
};
