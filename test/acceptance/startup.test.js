import {screen} from '@testing-library/react-native';
import {
  fillIn,
  flip,
  openTab,
  renderApp,
  restartApp,
  tap,
} from 'test/renderApp';
import {createTestServices} from 'test/services';

test('the last tab used is remembered', async () => {
  const services = await renderApp();
  await openTab('Tools');

  await restartApp(services);

  expect(screen.getByRole('button', {name: 'Tools'})).toBeSelected();
});

test('a first launch that was interrupted recovers on Retry', async () => {
  const services = createTestServices();
  services.database.failNextWrite(5);
  await renderApp(services);
  expect(screen.getByText("Emberturn couldn't start")).toBeOnTheScreen();

  await tap('Retry');

  expect(screen.getByText('No encounters yet')).toBeOnTheScreen();
});

test('data from a newer version is reported and left alone', async () => {
  const services = await renderApp();
  await tap('New encounter');
  await services.database.execute('PRAGMA user_version = 99');

  await restartApp(services);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect((await services.database.userRows()).encounters).toHaveLength(1);
});

describe('an error in drawing', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
  });

  const openBrokenMonster = async () => {
    await services.database.execute(
      "UPDATE monsters SET actions = '[null]' WHERE id = 'srd-goblin'",
    );
    await openTab('Compendium');
    await fillIn({'Search monsters': 'goblin'});
    await tap('Goblin');
    // React logs every error that a boundary catches.
    console.error.mockClear();
  };

  test('offers a way back instead of a blank screen', async () => {
    await openBrokenMonster();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await tap('Retry');

    expect(screen.getByText('334 monsters')).toBeOnTheScreen();
  });

  test('is not reported by default', async () => {
    await openBrokenMonster();

    expect(services.crashReporter.reports).toEqual([]);
  });

  test('is reported once the user opts in', async () => {
    await openTab('Settings');
    await flip('Crash reports', true);

    await openBrokenMonster();

    expect(services.crashReporter.reports).toHaveLength(1);
  });
});
