import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fileSystem } from '../../src/Native/fileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app cache' },
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const { fs } = BlobUtil;
const CANCELLATION = { code: 'OPERATION_CANCELED' };

const pickFile = () => fileSystem.pickTextFile({ maxBytes: 10 });
const saveFile = () =>
  fileSystem.saveTextFile({ fileName: 'backup.json', text: '{}' });

beforeEach(() => {
  jest.resetAllMocks();
  fs.stat.mockResolvedValue({ size: 10 });
  fs.readFile.mockResolvedValue('{}');
});

describe('saveTextFile', () => {
  test('exports a temporary file and removes it', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    expect(await saveFile()).toBe(true);
    expect(saveDocuments.mock.lastCall[0].sourceUris).toEqual([
      'file:///app%20cache/backup.json',
    ]);
    expect(fs.unlink).toHaveBeenCalledWith('/app cache/backup.json');
  });

  test('returns false and removes the file when cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await saveFile()).toBe(false);
    expect(fs.unlink).toHaveBeenCalledTimes(1);
  });

  test('rejects when the result has an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);
    await expect(saveFile()).rejects.toThrow('No output stream');
  });
});

test('pickTextFile returns null when cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);
  expect(await pickFile()).toBeNull();
});

describe('pickTextFile on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    pick.mockResolvedValue([
      { uri: 'file:///tmp/%E5%A4%87%E4%BB%BD%202.json' },
    ]);
  });

  test("reads and removes the picker's copy", async () => {
    expect(await pickFile()).toEqual({ text: '{}' });
    expect(fs.unlink).toHaveBeenCalledWith('/tmp/备份 2.json');
  });

  test('removes an oversized copy without reading it', async () => {
    fs.stat.mockResolvedValue({ size: 11 });
    expect(await pickFile()).toEqual({ isTooLarge: true });
    expect(fs.readFile).not.toHaveBeenCalled();
    expect(fs.unlink).toHaveBeenCalledTimes(1);
  });

  test('removes the copy when reading fails', async () => {
    fs.readFile.mockRejectedValue(new Error('EIO'));
    await expect(pickFile()).rejects.toThrow('EIO');
    expect(fs.unlink).toHaveBeenCalledTimes(1);
  });

  test('returns empty text for bytes that are not UTF-8', async () => {
    fs.readFile.mockResolvedValue(undefined);
    expect(await pickFile()).toEqual({ text: '' });
  });
});

describe('pickTextFile on Android', () => {
  function selectDocument(size, copyError) {
    pick.mockResolvedValue([{ uri: 'content://documents/1', size }]);
    keepLocalCopy.mockResolvedValue([
      copyError
        ? { status: 'error', copyError }
        : { status: 'success', localUri: 'file:///cache/uuid/import' },
    ]);
  }

  beforeEach(() => {
    Platform.OS = 'android';
  });

  test("reads a copy and removes only the copy's directory", async () => {
    selectDocument(10);
    expect(await pickFile()).toEqual({ text: '{}' });
    expect(fs.unlink.mock.calls).toEqual([['/cache/uuid']]);
  });

  test('does not copy an oversized document', async () => {
    selectDocument(11);
    expect(await pickFile()).toEqual({ isTooLarge: true });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test("checks the copy's size when the provider omits it", async () => {
    selectDocument(null);
    fs.stat.mockResolvedValue({ size: 11 });
    expect(await pickFile()).toEqual({ isTooLarge: true });
  });

  test('returns empty text for an empty document', async () => {
    selectDocument(0, 'No data was copied');
    expect(await pickFile()).toEqual({ text: '' });
  });

  test('rejects when the copy fails', async () => {
    selectDocument(10, 'Permission denied');
    await expect(pickFile()).rejects.toThrow('Permission denied');
  });
});
