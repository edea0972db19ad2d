import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function stubPickedAsset(uri: string) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: '記録 2024.zip', lastModified: 0 }],
  });
}

afterEach(() => jest.restoreAllMocks());

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('returns the copy that the library makes on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  stubPickedAsset('file:///cache/DocumentPicker/1.zip');

  const file = await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  expect(file).toEqual({ uri: 'file:///cache/DocumentPicker/1.zip', name: '記録 2024.zip' });
});

describe('on Android', () => {
  const CONTENT_URI = 'content://downloads/document/msf%3A42';
  const COPY_URI = fileSystem.getCacheUri('picked-document');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    stubPickedAsset(CONTENT_URI);
  });

  it('returns its own asynchronous copy, never the original', async () => {
    const copyFile = jest.spyOn(fileSystem, 'copyFile').mockResolvedValue();

    const file = await documentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
    expect(copyFile).toHaveBeenCalledWith(CONTENT_URI, COPY_URI);
    expect(file).toEqual({ uri: COPY_URI, name: '記録 2024.zip' });
  });

  it('deletes a partial copy', async () => {
    jest.spyOn(fileSystem, 'copyFile').mockImplementation(async (_sourceUri, targetUri) => {
      fileSystem.writeFile(targetUri, 'partial');
      throw new Error('ENOSPC');
    });

    await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');

    expect(fileSystem.getFileSize(COPY_URI)).toBeNull();
  });
});
