import {act, screen} from '@testing-library/react-native';
import {button, fillIn, openTab, renderApp, tap} from 'test/renderApp';

const FILE = 'emberturn-backup.json';
const EDITED = JSON.stringify({
  format: 1,
  monsters: [{name: 'Ash Hound', ac: 12, hp: 9, cr: 1}],
});

let cloud;

beforeEach(async () => {
  cloud = (await renderApp()).cloudStore;
  await openTab('Settings');
});

const connect = async (folder = 'https://cloud.example.com/dav') => {
  await tap('Connect cloud storage');
  await fillIn({
    'Sign-in address': 'https://cloud.example.com',
    'Client ID': 'emberturn',
    'Folder address': folder,
  });
  await tap('Connect');
};

test('the server form accepts only https', async () => {
  await connect('http://cloud.example.com/dav');

  expect(
    screen.getByText('Folder address must start with https://'),
  ).toBeOnTheScreen();
});

test('denied consent leaves the status as it was', async () => {
  cloud.failWith('denied');

  await connect();

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

describe('once connected', () => {
  beforeEach(() => connect());

  test('check 11: offline, the cloud buttons are disabled with a message', () => {
    expect(button('Export to cloud')).toBeEnabled();

    act(() => cloud.setOnline(false));

    expect(button('Export to cloud')).toBeDisabled();
    expect(button('Import from cloud')).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('a file edited in the cloud is imported', async () => {
    cloud.files.set(FILE, EDITED);

    await tap('Import from cloud');

    expect(screen.getByText('1 imported, 0 skipped')).toBeOnTheScreen();
  });

  test('an export asks before it overwrites outside edits', async () => {
    await tap('Export to cloud');
    cloud.files.set(FILE, EDITED);

    await tap('Export to cloud');
    expect(cloud.files.get(FILE)).toBe(EDITED);

    await tap('Overwrite cloud file');
    expect(cloud.files.get(FILE)).not.toBe(EDITED);
  });

  test('an export after importing those edits does not ask', async () => {
    cloud.files.set(FILE, EDITED);
    await tap('Import from cloud');
    await tap('Done');

    await tap('Export to cloud');

    expect(screen.getByText('Exported to cloud')).toBeOnTheScreen();
  });

  test('an empty folder has no backup', async () => {
    await tap('Import from cloud');

    expect(screen.getByText('No backup found')).toBeOnTheScreen();
  });

  test('a slow call says to try again', async () => {
    cloud.failWith('timeout');

    await tap('Export to cloud');

    expect(screen.getByText('Try again')).toBeOnTheScreen();
  });

  test('a revoked token clears the connection and asks to reconnect', async () => {
    cloud.failWith('unauthorized');

    await tap('Export to cloud');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(screen.getByText(/Reconnect to continue/)).toBeOnTheScreen();
  });

  test('Delete all user data drops the token and leaves the cloud file', async () => {
    await tap('Export to cloud');

    await tap('Delete all user data');
    await tap('Delete everything');

    expect(await cloud.hasToken()).toBe(false);
    expect(cloud.files.has(FILE)).toBe(true);
  });
});
