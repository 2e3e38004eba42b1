import {screen} from '@testing-library/react-native';
import {changeHp, member, openCombat, openEditor} from 'test/encounters';
import {fillIn, openTab, tap} from 'test/renderApp';

/** Those of the labelled elements that `work` redraws, which gives them new props. */
const redrawnBy = async (work, labels) => {
  const propsOf = label =>
    screen.getByLabelText(label, {includeHiddenElements: true}).props;
  const before = labels.map(propsOf);
  await work();
  return labels.filter(label => !before.includes(propsOf(label)));
};

describe('in a fight', () => {
  const ROWS = ['A', 'B', 'Cat'];

  beforeEach(() =>
    openCombat({
      party: [member('A'), member('B')],
      monsters: {cat: 1},
      initiatives: {Cat: 18, A: 12, B: 5},
    }),
  );

  test('Next turn redraws only the two rows that changed', async () => {
    expect(await redrawnBy(() => tap('Next turn'), ROWS)).toEqual(['A', 'Cat']);
  });

  test("damage redraws only the hit points among a row's controls", async () => {
    const hitPoints = /^Cat hit points/;
    const controls = [
      /^Cat initiative/,
      'Cat details',
      'Add effect to Cat',
      hitPoints,
      'Claws +0',
      'Advantage',
    ];

    const redrawn = await redrawnBy(
      () => changeHp('Cat', 'Damage', 1),
      controls,
    );

    expect(redrawn).toEqual([hitPoints]);
  });

  test('coming back from another tab redraws no row', async () => {
    await openTab('Tools');

    expect(await redrawnBy(() => openTab('Encounters'), ROWS)).toEqual([]);
  });
});

describe('in the picker', () => {
  beforeEach(async () => {
    await openEditor({party: [member('Mira')], monsters: {wolf: 1}});
    await tap('Add monsters');
    await fillIn({'Search monsters': 'gob'});
  });

  test('a keystroke redraws no result that stays', async () => {
    const type = () => fillIn({'Search monsters': 'gobl'});

    expect(await redrawnBy(type, ['Add Goblin', 'Add Hobgoblin'])).toEqual([]);
  });

  test('adding a monster redraws no other result', async () => {
    const rows = ['Add Goblin', 'Add Hobgoblin'];

    expect(await redrawnBy(() => tap('Add Goblin'), rows)).toEqual([
      'Add Goblin',
    ]);
  });

  test('adding a monster redraws no old row of the editor beneath', async () => {
    expect(await redrawnBy(() => tap('Add Goblin'), ['Mira', 'Wolf'])).toEqual(
      [],
    );
  });
});
