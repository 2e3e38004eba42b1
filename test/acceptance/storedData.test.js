import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {row, whoseTurn} from 'test/encounters';
import {button, openTab, renderApp, tap} from 'test/renderApp';
import {createTestServices} from 'test/services';

describe('a database of schema version 1', () => {
  let database;
  let storedRows;

  beforeEach(async () => {
    const services = createTestServices();
    database = await services.database.open();
    database.sqlite.exec(readFileSync('test/fixtures/schema-1.sql', 'utf8'));
    storedRows = await database.userRows();
    await renderApp(services);
  });

  test('keeps every row', async () => {
    expect(await database.userRows()).toMatchObject(storedRows);
  });

  test('resumes its fight', async () => {
    await tap(/^Encounter 1/);

    expect(whoseTurn()).toBe('Goblin');
    expect(row('Goblin').getByText('3 / 7')).toBeOnTheScreen();
  });

  test('can undo its last action', async () => {
    await tap(/^Encounter 1/);

    await tap('Undo');

    expect(row('Goblin').getByText('7 / 7')).toBeOnTheScreen();
  });

  test('shows its treasure', async () => {
    await tap(/^Encounter 2/);

    expect(screen.getByRole('link', {name: 'Tinder Ring'})).toBeOnTheScreen();
  });

  test('shows its tracker', async () => {
    await openTab('Player Tracker');

    expect(button('Bless, 10 rounds')).toBeOnTheScreen();
  });
});
