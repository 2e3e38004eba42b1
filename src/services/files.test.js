import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {NativeModules} from 'react-native';
import {createFiles} from './files';

// The JavaScript of fs and share runs, since it decodes text and words a cancel.
jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager = {
    RNFSCachesDirectoryPath: '/cache',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-fs');
});
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    open: jest.fn(async () => ({success: true})),
  };
  return jest.requireActual('react-native-share');
});
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  const library = jest.requireActual('@react-native-documents/picker');
  return {...library, pick: jest.fn(), keepLocalCopy: jest.fn()};
});

const {RNFSManager, RNShare} = NativeModules;
const LIMIT = {maxBytes: 20};
const files = createFiles();
const disk = new Map();

const under = path => [...disk.keys()].filter(key => key.startsWith(path));

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  Object.assign(RNFSManager, {
    mkdir: async () => {},
    exists: async path => under(path).length > 0,
    stat: async path => ({size: disk.get(path).length}),
    readFile: async path => disk.get(path).toString('base64'),
    writeFile: async (path, data) =>
      disk.set(path, Buffer.from(data, 'base64')),
    unlink: async path =>
      under(path).length > 0
        ? under(path).forEach(key => disk.delete(key))
        : Promise.reject(new Error('File does not exist')),
  });
});

const userPicks = (bytes, size = bytes.length) => {
  pick.mockResolvedValue([{uri: 'content://7', name: 'a.json', size}]);
  keepLocalCopy.mockImplementation(async () => {
    disk.set('/my cache/import', bytes);
    return [{status: 'success', localUri: 'file:///my%20cache/import'}];
  });
};

const copyFails = copyError =>
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);

const failureCode = () => files.pick(LIMIT).catch(({code}) => code);

describe('share', () => {
  test('the share sheet gets a UTF-8 file from the cache', async () => {
    await files.share('Bär 1.json', '"🐉"');

    expect(disk.get('/cache/exports/Bär 1.json').toString()).toBe('"🐉"');
    expect(RNShare.open.mock.lastCall[0].urls).toEqual([
      'file:///cache/exports/B%C3%A4r%201.json',
    ]);
  });

  test('closing the sheet is no failure', async () => {
    RNShare.open.mockResolvedValueOnce({success: false, dismissedAction: true});

    await expect(files.share('a.json', '{}')).resolves.toEqual({
      isCancelled: true,
    });
  });

  test('a failed write rejects and shares nothing', async () => {
    RNFSManager.writeFile = () => Promise.reject(new Error('No space left'));

    await expect(files.share('a.json', '{}')).rejects.toThrow('No space left');
    expect(RNShare.open).not.toHaveBeenCalled();
  });

  test('only the latest export is kept', async () => {
    await files.share('a.json', '{}');
    await files.share('b.json', '{}');

    expect(under('/')).toEqual(['/cache/exports/b.json']);
  });

  test('clearing the cache removes exports, and may be repeated', async () => {
    await files.share('a.json', '{}');

    await files.clearCache();
    await files.clearCache();

    expect(disk.size).toBe(0);
  });
});

describe('pick', () => {
  test('a picked file gives its name and text, and leaves no copy', async () => {
    userPicks(Buffer.from('"Bär 🐉"'));

    expect(await files.pick(LIMIT)).toEqual({name: 'a.json', text: '"Bär 🐉"'});
    expect(disk.size).toBe(0);
  });

  test('cancelling gives null', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pick(LIMIT)).toBeNull();
  });

  test.each([0, 20])('a file of %i bytes is read', async size => {
    userPicks(Buffer.alloc(size, 'a'));

    expect((await files.pick(LIMIT)).text).toBe('a'.repeat(size));
  });

  test("an empty file is read although Android won't copy it", async () => {
    userPicks(Buffer.alloc(0));
    copyFails('No data was copied to the destination file');

    expect((await files.pick(LIMIT)).text).toBe('');
  });

  test('a file over the limit is refused before it is copied', async () => {
    userPicks(Buffer.alloc(21));

    expect(await failureCode()).toBe('tooLarge');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a file of unknown size is measured, and leaves no copy', async () => {
    userPicks(Buffer.alloc(21), null);

    expect(await failureCode()).toBe('tooLarge');
    expect(disk.size).toBe(0);
  });

  test.each([
    ['latin1', '"Bär"'],
    ['utf16le', '\uFEFF{}'],
  ])('a %s file is refused as not UTF-8', async (encoding, text) => {
    userPicks(Buffer.from(text, encoding));

    expect(await failureCode()).toBe('notUtf8');
  });

  test.each([
    ['picker', () => pick.mockRejectedValue({code: 'NULL_PRESENTER'})],
    ['copy', () => copyFails('Permission denied')],
    [
      'read',
      () =>
        jest.spyOn(RNFSManager, 'readFile').mockRejectedValue({code: 'ENOENT'}),
    ],
  ])('a failed %s makes the file unreadable', async (_, fail) => {
    userPicks(Buffer.from('{}'));
    fail();

    expect(await failureCode()).toBe('unreadable');
  });
});
