import fc from 'fast-check';
import {readImportFile} from 'formats/importFile';
import Refusal from 'rules/Refusal';
import {backupOf, fixture, jsonFile, startWithFiles} from 'test/startWithFiles';

const ODD_TEXT = [
  '',
  ' ',
  '-1',
  '0',
  '1e9',
  'null',
  '[',
  '((',
  '|\n|',
  '🐉',
  '__proto__',
  'constructor',
];
const KNOWN_WORDS = [
  'srd-goblin',
  'ash-hound',
  'ford',
  'cleric',
  'combatant-1',
  'player',
  'draft',
  'completed',
];
const ODD_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  1e21,
  [],
  [null],
  [[]],
  [{}],
  {},
  {toString: 1},
];
const ODD_XML = [
  '<a/>',
  '<name><b>x</b></name>',
  '<__proto__/>',
  '<toString/>',
  '<![CDATA[<]]>',
  '<?a?>',
  '<!-- -->',
  '&#0;',
  '&#x110000;',
  '&',
  '<',
];

const editsFrom = values =>
  fc.array(fc.tuple(fc.noBias(fc.nat()), fc.constantFrom(...values)), {
    minLength: 1,
    maxLength: 4,
  });

const placesIn = value =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => [[value, key], ...placesIn(value[key])])
    : [];

const withOddValues = ({text}) =>
  editsFrom([...ODD_TEXT, ...KNOWN_WORDS, ...ODD_VALUES]).map(edits => {
    const json = JSON.parse(text);
    const places = placesIn(json);
    for (const [at, value] of edits) {
      const [owner, key] = places[at % places.length];
      owner[key] = value;
    }
    return jsonFile(json);
  });

const withOddText = ({name, text}) =>
  editsFrom([...ODD_TEXT, ...ODD_XML]).map(edits => {
    const pieces = text.split(/(<[^<>]*>|")/);
    for (const [at, piece] of edits) {
      pieces[at % pieces.length] = piece;
    }
    return {name, text: pieces.join('')};
  });

const damaged = name => {
  const file = fixture(name);
  return name.endsWith('.xml')
    ? withOddText(file)
    : fc.oneof(withOddValues(file), withOddText(file));
};

/** Gives any failure that isn't worded for the user. */
const crashOf = async work => {
  try {
    await work();
    return null;
  } catch (error) {
    return error instanceof Refusal ? null : error;
  }
};

test.each([
  'format-1.json',
  'open5e-book.json',
  'open5e-page.json',
  'improved-initiative.json',
  'fight-club.xml',
])('a damaged %s is read or refused, and never crashes its reader', name =>
  fc.assert(
    fc.asyncProperty(damaged(name), async file => {
      expect(await crashOf(() => readImportFile(file))).toBeNull();
    }),
  ),
);

test('whatever a damaged backup stores can be exported and read again', async () => {
  const {importFile, exportLists, wipe} = await startWithFiles();
  const choices = fc.constantFrom('replace', 'keepBoth');

  await fc.assert(
    fc.asyncProperty(
      withOddValues(fixture('format-1.json')),
      choices,
      async (file, onConflict) => {
        await wipe();
        await importFile(fixture('format-1.json'));

        expect(await crashOf(() => importFile(file, onConflict))).toBeNull();

        const exported = readImportFile(backupOf(await exportLists()));
        expect(
          Object.values(exported)
            .flat()
            .filter(({fault}) => fault),
        ).toEqual([]);
      },
    ),
  );
});
