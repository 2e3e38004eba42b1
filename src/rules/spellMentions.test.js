import monsters from 'assets/content/monsters.json';
import spells from 'assets/content/spells.json';
import {allSpans, statBlock} from 'test/statBlocks';
import {readRulesText} from './rulesText';
import {searchKey} from './search';
import {isSpellcasting, linkSpells, spellCandidates} from './spellMentions';

const SPELL_IDS = Object.fromEntries(
  spells.map(({id, name}) => [searchKey(name), id]),
);

const candidatesIn = (text, name = 'Spellcasting') =>
  spellCandidates(statBlock({traits: [{name, text}]}));

const linkedSpans = text =>
  allSpans(linkSpells(readRulesText(text), SPELL_IDS));

const linksIn = text =>
  linkedSpans(text)
    .filter(span => span.spellId)
    .map(span => span.spellId);

test.each([
  ['Innate Spellcasting (1/Day)', '', true],
  ['Misty Step', 'It casts Misty Step, using its spellcasting ability.', true],
  ['Illumination', 'It sheds bright light.', false],
])('"%s" is spellcasting: %s %s', (name, text, expected) => {
  expect(isSpellcasting({name, text})).toBe(expected);
});

describe('candidates', () => {
  test('each listed name comes once, without its notes', () => {
    const text =
      '- Cantrips (at will): *light*\n- 1st level (4 slots): mage armor*, light\n\n1/day each: fly (self, steed), and wish.';
    expect(candidatesIn(text)).toEqual(['light', 'mage armor', 'fly', 'wish']);
  });

  test('a spell named in a sentence counts', () => {
    const text =
      'It can innately cast heat metal (spell save DC 10), requiring no components.';
    expect(candidatesIn(text)).toEqual(['heat metal']);
  });

  test('other features name no spells', () => {
    expect(candidatesIn('It casts light.', 'Glow')).toEqual([]);
  });

  test('every name that a bundled caster lists is a bundled spell', () => {
    const names = monsters.flatMap(spellCandidates);
    const unknown = names.filter(
      name => !SPELL_IDS[searchKey(name)] && !name.includes(' and '),
    );
    expect(names.length).toBeGreaterThan(250);
    expect(unknown).toEqual([]);
  });
});

describe('links', () => {
  test('a spell gets a span of its own and keeps its style', () => {
    expect(linkedSpans('At will: *Light, fly*')).toEqual([
      {text: 'At will: ', isBold: false, isItalic: false},
      {text: 'Light', isBold: false, isItalic: true, spellId: 'srd-light'},
      {text: ', ', isBold: false, isItalic: true},
      {text: 'fly', isBold: false, isItalic: true, spellId: 'srd-fly'},
    ]);
  });

  test('a word in a note or in a longer name is no link', () => {
    const text =
      'At will: fire shield (in dim light), frost shield, constructor';
    expect(linksIn(text)).toEqual(['srd-fire-shield']);
  });

  test('"and" can join two spells', () => {
    expect(linksIn('It can cast sleep and fly at will.')).toEqual([
      'srd-sleep',
      'srd-fly',
    ]);
  });

  test('"and" can be part of one name', () => {
    expect(linksIn('It can cast detect evil and good at will.')).toEqual([
      'srd-detect-evil-and-good',
    ]);
  });

  test('dice beside a spell still roll', () => {
    expect(linkedSpans('At will: sleep (9d8)')).toContainEqual(
      expect.objectContaining({roll: '9d8'}),
    );
  });
});
