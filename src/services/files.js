import {
  errorCodes,
  keepLocalCopy,
  pick as pickDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import ServiceError from './ServiceError';

// How Android reports an empty file. A size of 0 can also mean "unknown".
const NOTHING_TO_COPY = 'No data was copied';

// Android lets other apps read shared files from the cache only.
const exportFolder = () => `${RNFS.CachesDirectoryPath}/exports`;

const remove = async path => {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
};

const clearCache = () => remove(exportFolder());

// The file stays until the next export: its receiver may still be reading it.
const share = async (name, text) => {
  await clearCache();
  await RNFS.mkdir(exportFolder());
  await RNFS.writeFile(`${exportFolder()}/${name}`, text, 'utf8');
  const {dismissedAction} = await Share.open({
    url: `file://${exportFolder()}/${encodeURIComponent(name)}`,
    type: 'application/json',
    failOnCancel: false,
  });
  // Android can report a real share as dismissed, so only iOS is believed.
  return {isCancelled: Platform.OS === 'ios' && Boolean(dismissedAction)};
};

const checkSize = (size, maxBytes) => {
  if (size > maxBytes) {
    throw new ServiceError('tooLarge');
  }
};

const readText = path =>
  RNFS.readFile(path, 'utf8').catch(error => {
    // A native failure has a code, and the decoder's has none.
    throw error.code ? error : new ServiceError('notUtf8', error);
  });

const readDocument = async ({uri, size}, maxBytes) => {
  checkSize(size, maxBytes);
  const [{status, copyError, localUri}] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (status === 'error') {
    if (copyError.startsWith(NOTHING_TO_COPY)) {
      return '';
    }
    throw new Error(copyError);
  }
  const path = decodeURIComponent(localUri);
  try {
    // Some providers give no size until the file is copied.
    checkSize((await RNFS.stat(path)).size, maxBytes);
    return await readText(path);
  } finally {
    await remove(path);
  }
};

/**
 * Gives `{name, text}`, or null when the user cancels. A failure's code is
 * 'tooLarge', 'notUtf8' or 'unreadable'.
 */
const pick = async ({maxBytes}) => {
  try {
    // Some providers mislabel JSON, so a narrower type would grey it out.
    const [file] = await pickDocuments({type: types.allFiles});
    return {name: file.name ?? '', text: await readDocument(file, maxBytes)};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error instanceof ServiceError
      ? error
      : new ServiceError('unreadable', error);
  }
};

export const createFiles = () => ({share, pick, clearCache});
