import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;
const FILE_SCHEME = 'file://';

function convertUriToPath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** Resolves to the dialog's first document, or null when it was cancelled. */
async function awaitDocument(dialogPromise) {
  try {
    const [firstDocument] = await dialogPromise;
    return firstDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function saveTextFile({ fileName, text }) {
  const temporaryPath = `${fs.dirs.CacheDir}/${fileName}`;
  await fs.writeFile(temporaryPath, text, 'utf8');
  try {
    const savedDocument = await awaitDocument(
      saveDocuments({
        sourceUris: [`${FILE_SCHEME}${encodeURI(temporaryPath)}`],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }),
    );
    if (savedDocument?.error) {
      throw new Error(`saveDocuments failed: ${savedDocument.error}`);
    }
    return savedDocument !== null;
  } finally {
    await fs.unlink(temporaryPath);
  }
}

/** Reads the file at path, then removes temporaryPath, which contains it. */
async function readTemporaryFile({ path, temporaryPath = path, maxBytes }) {
  try {
    const { size } = await fs.stat(path);
    if (size > maxBytes) {
      return { isTooLarge: true };
    }
    // On iOS, readFile resolves to no value for bytes that are not UTF-8.
    return { text: (await fs.readFile(path, 'utf8')) ?? '' };
  } finally {
    await fs.unlink(temporaryPath);
  }
}

async function readContentUri({ uri, size }, maxBytes) {
  // size is null when the content provider omits it; the copy is checked too.
  if (size > maxBytes) {
    return { isTooLarge: true };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    // keepLocalCopy creates a directory for each call.
    const path = convertUriToPath(copy.localUri);
    const temporaryPath = path.slice(0, path.lastIndexOf('/'));
    return readTemporaryFile({ path, temporaryPath, maxBytes });
  }
  // keepLocalCopy reports an empty file as an error.
  if (size === 0) {
    return { text: '' };
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

async function pickTextFile({ maxBytes }) {
  // No type filter: Android providers give JSON files several MIME types.
  const file = await awaitDocument(pick({ mode: 'import' }));
  if (!file) {
    return null;
  }
  // In import mode iOS returns a temporary copy, Android the original's URI.
  return Platform.OS === 'ios'
    ? readTemporaryFile({ path: convertUriToPath(file.uri), maxBytes })
    : readContentUri(file, maxBytes);
}

export const fileSystem = { saveTextFile, pickTextFile };
