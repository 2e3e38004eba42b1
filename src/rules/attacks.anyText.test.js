import fc from 'fast-check';
import monsters from 'assets/content/monsters.json';
import {seededRandom} from 'test/dice';
import {statBlock} from 'test/statBlocks';
import {rollAttack} from './attackRoll';
import {attacksOf} from './attacks';

const read = text => attacksOf(statBlock({actions: [{name: 'Strike', text}]}));

describe('every bundled action that says "to hit"', () => {
  const texts = monsters
    .flatMap(monster => monster.actions)
    .map(({text}) => text.replaceAll('*', ''))
    .filter(text => text.includes(' to hit'));

  // Cuts the text at fixed words, so that it shares no pattern with the reader.
  const certainPhrases = text => {
    const [sentence] = text.split('Hit: ')[1].split('. ');
    return sentence
      .split(' plus ')
      .filter(phrase => parseInt(phrase, 10) >= 0)
      .map(phrase => phrase.split(' damage')[0]);
  };
  const partIn = phrase => {
    const [average, dice, rest] = phrase.split(/[()]/);
    return dice
      ? {dice: dice.replaceAll(' ', ''), flat: 0, type: rest.split(' ')[1]}
      : {dice: null, flat: parseInt(average, 10), type: phrase.split(' ')[1]};
  };

  test('has the bonus in its text', () => {
    expect(texts.length).toBeGreaterThan(500);
    for (const text of texts) {
      const bonus = Number(text.split(' to hit')[0].split(':').at(-1));
      expect([text, read(text)[0].bonus]).toEqual([text, bonus]);
    }
  });

  test('deals the first damage in its text and each that follows a "plus"', () => {
    for (const text of texts) {
      const damage = certainPhrases(text).map(partIn);
      expect([text, read(text)[0].damage]).toEqual([text, damage]);
    }
  });
});

const attackLikeText = fc.string({
  unit: fc.constantFrom(
    ...' ,.()+-*d0\n',
    ...['Hit: ', ' plus ', ', or ', ' if ', ' takes ', ' half ', ' damage'],
    ...[
      '7 (2d6 + 1) fire damage',
      '1d4 - 9',
      '100d100',
      '2d7',
      '9999',
      ' cold',
    ],
    ...[' DC 12 Wisdom saving throw', ' at the start of ', ' or acid'],
  ),
  maxLength: 25,
  size: 'max',
});

test('whatever follows a bonus, the attack rolls whole amounts of 0 or more', () => {
  const texts = fc.oneof(attackLikeText, fc.string({unit: 'binary'}));
  fc.assert(
    fc.property(texts, fc.integer(), (text, seed) => {
      const [attack] = read(`+4 to hit, ${text}`);
      const {result} = rollAttack(attack, 'adv', seededRandom(seed));
      const amounts = [result, ...result.options]
        .flatMap(({damage}) => damage)
        .map(({amount}) => amount);
      expect(amounts).toEqual(
        amounts.map(amount => Math.abs(Math.trunc(amount) || 0)),
      );
    }),
  );
});

test('whatever the text, each option has damage and a label that fits a chip', () => {
  fc.assert(
    fc.property(attackLikeText, text => {
      const [{options}] = read(`+4 to hit. Hit: 1 cold damage${text}`);
      const faulty = options.filter(
        ({label, damage}) => !label || label.length > 24 || damage.length === 0,
      );
      expect(faulty).toEqual([]);
    }),
  );
});

test('an attack with 100,000 characters of text is still read', () => {
  const [attack] = read(`+4 to hit. Hit: 1d6 fire. ${'1 ( '.repeat(25000)}`);
  expect(attack.damage).toEqual([{dice: '1d6', flat: 0, type: 'fire'}]);
});
