import artObjects from 'assets/tables/artObjects.json';
import gems from 'assets/tables/gems.json';
import hoardCoins from 'assets/tables/hoardCoins.json';
import hoardItems from 'assets/tables/hoardItems.json';
import hoardValuables from 'assets/tables/hoardValuables.json';
import individualCoins from 'assets/tables/individualCoins.json';
import {crToNumber} from './challengeRating';
import {pickOne, rollDie} from './chance';
import {parseDice, rollDice} from './dice';
import {shuffled} from './shuffled';
import {sum} from './sum';
import {formatNumber} from './wording';

const HIGHEST_CR = {'0-4': 4, '5-10': 10, '11-16': 16, '17+': Infinity};
const COPPER_IN = {pp: 1000, gp: 100, ep: 50, sp: 10, cp: 1};

export const TREASURE_KINDS = ['individual', 'hoard'];

export const CR_BANDS = Object.keys(HIGHEST_CR);

/** Most valuable first. */
export const COINS = Object.keys(COPPER_IN);

// Few enough lines of gems, and of art, to read aloud.
const MAX_LINES = 3;

const COUNT = /^\s*(\d{1,6})[ ×x]/i;
const PRICE = new RegExp(
  `(?<![\\d,.])(\\d{1,9}(?:,\\d{3}){0,2}(?:\\.\\d\\d?)?) ?(${COINS.join(
    '|',
  )})\\b( each)?`,
  'gi',
);

export const crBandOf = cr =>
  CR_BANDS.find(band => crToNumber(cr) <= HIGHEST_CR[band]);

// A row covers the rolls after the row before it, as far as its `upTo`.
const rollOn = (table, random) => {
  const roll = rollDie(100, random);
  return table.find(row => roll <= row.upTo);
};

const rollTotal = (dice, random) =>
  rollDice(parseDice(dice), 'normal', random).total;

const rollCoins = (table, random) => {
  const row = rollOn(table, random);
  const amountOf = pile =>
    pile ? rollTotal(pile.dice, random) * pile.times : 0;
  return Object.fromEntries(COINS.map(coin => [coin, amountOf(row[coin])]));
};

const valuableLine = (name, count, gp) =>
  count === 1
    ? `${name} (${formatNumber(gp)} gp)`
    : `${count} × ${name} (${formatNumber(gp)} gp each)`;

const rollValuables = (lot, namesByValue, random) => {
  if (!lot) {
    return [];
  }
  const names = shuffled(namesByValue[lot.gp], random).slice(0, MAX_LINES);
  const pieces = Array.from(
    {length: rollTotal(lot.dice, random)},
    (_, index) => names[index] ?? pickOne(names, random),
  );
  return [...new Set(pieces)].map(name =>
    valuableLine(name, pieces.filter(piece => piece === name).length, lot.gp),
  );
};

// An item comes twice only when its rarity has too few to go round.
const pickItems = (countsByRarity, items, random) =>
  Object.entries(countsByRarity).flatMap(([rarity, count]) => {
    const deck = shuffled(
      items.filter(item => item.rarity === rarity),
      random,
    );
    return deck.length > 0
      ? Array.from({length: count}, (_, index) => deck[index % deck.length])
      : [];
  });

const rollIndividual = ({crBand}, random) => ({
  ...rollCoins(individualCoins[crBand], random),
  gems: [],
  art: [],
  itemIds: [],
  itemNames: [],
});

const rollHoard = ({crBand, items}, random) => {
  const picked = pickItems(
    rollOn(hoardItems[crBand], random).items,
    items,
    random,
  );
  const valuables = rollOn(hoardValuables[crBand], random);
  return {
    ...rollCoins(hoardCoins[crBand], random),
    gems: rollValuables(valuables.gems, gems, random),
    art: rollValuables(valuables.art, artObjects, random),
    itemIds: picked.map(({id}) => id),
    itemNames: picked.map(({name}) => name),
  };
};

/**
 * Rolls an 'individual' treasure or a 'hoard' for `{kind, crBand, items}`, where
 * `items` are the `{id, name, rarity}` that a hoard may hold.
 */
export const rollTreasure = (request, random) => {
  const {kind, crBand} = request;
  const roll = kind === 'hoard' ? rollHoard : rollIndividual;
  return {kind, crBand, ...roll(request, random)};
};

// A price is for the whole line unless it says "each".
const copperInLine = line => {
  const price = [...line.matchAll(PRICE)].at(-1);
  if (!price) {
    return 0;
  }
  const [, amount, coin, each] = price;
  const count = each ? Number(line.match(COUNT)?.[1] ?? 1) : 1;
  return (
    count * Number(amount.replaceAll(',', '')) * COPPER_IN[coin.toLowerCase()]
  );
};

/** The coins, gems and art in gp, exact to the copper: 12.34. */
export const treasureValue = treasure => {
  const copper = sum([
    ...COINS.map(coin => treasure[coin] * COPPER_IN[coin]),
    ...[...treasure.gems, ...treasure.art].map(copperInLine),
  ]);
  return Math.round(copper) / COPPER_IN.gp;
};
