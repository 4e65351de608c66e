import {
  appendFile,
  mkdir,
  moveFile,
  read,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Linking, Share} from 'react-native';
import uuid from 'react-native-uuid';
import {getFileName} from '../domain/getFileName';
import type {Files} from '../services/Files';
import type {Unsubscribe} from '../services/Unsubscribe';
import {convertPathToUrl, convertUrlToPath, isFileUrl} from './fileUrls';

async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${TemporaryDirectoryPath.replace(/\/$/, '')}/${uuid.v4()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

/** iOS purges the temporary directory, but never Documents/Inbox, where a killed import would leave its copy. */
async function moveToTemporaryDirectory(inboxPath: string): Promise<string> {
  const path = await createTemporaryPath(getFileName(inboxPath));
  await moveFile(inboxPath, path);
  return path;
}

async function pickFiles(): Promise<string[]> {
  try {
    // No type filter: another installed app may own the .gpx extension under its own identifier,
    // which would disable every GPX file. The import mode copies into the temporary directory.
    const documents = await pick({mode: 'import', allowMultiSelection: true});
    return documents.map(({uri}) => convertUrlToPath(uri));
  } catch (error) {
    // A double tap asks for a second picker while the first is open.
    const ignoredCodes: string[] = [
      errorCodes.OPERATION_CANCELED,
      errorCodes.IN_PROGRESS,
    ];
    if (isErrorWithCode(error) && ignoredCodes.includes(error.code)) {
      return [];
    }
    throw error;
  }
}

/** Each URL names a copy, because Info.plist sets `LSSupportsOpeningDocumentsInPlace` to false. */
function watchOpenedFiles(listener: (path: string) => void): Unsubscribe {
  function receiveUrl(url: string | null | undefined): void {
    if (url && isFileUrl(url)) {
      const inboxPath = convertUrlToPath(url);
      moveToTemporaryDirectory(inboxPath).then(listener, () =>
        listener(inboxPath),
      );
    }
  }

  const subscription = Linking.addEventListener('url', ({url}) =>
    receiveUrl(url),
  );
  Linking.getInitialURL().then(receiveUrl);
  return () => subscription.remove();
}

export function createNativeFiles(): Files {
  return {
    pickFiles,
    watchOpenedFiles,
    getSizeBytes: async path => (await stat(path)).size,
    readBytes: async (path, offset, length) =>
      fromBase64(await read(path, length, offset, 'base64')),
    async createFile(fileName) {
      const path = await createTemporaryPath(fileName);
      await writeFile(path, '');
      return path;
    },
    appendText: (path, text) =>
      appendFile(path, toBase64(utf8fromStringLoose(text)), 'base64'),
    async shareFile(path) {
      const {action} = await Share.share({url: convertPathToUrl(path)});
      return action === Share.sharedAction;
    },
    deleteFile: unlink,
  };
}
