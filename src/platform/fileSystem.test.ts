import { Directory, Paths } from 'expo-file-system';

import { fileSystem } from './fileSystem';

// jest-expo replaces the native module with the in-memory mock that expo-file-system publishes.
const DIRECTORY_URI = fileSystem.getCacheUri('test');
const SOURCE_URI = fileSystem.getCacheUri('test/source.txt');
const TARGET_URI = fileSystem.getCacheUri('test/a/b/target.txt');

function hasTargetDirectory() {
  return new Directory(DIRECTORY_URI, 'a/b').exists;
}

beforeEach(() => fileSystem.writeFile(SOURCE_URI, '神豚'));
afterEach(() => fileSystem.deleteDirectory(DIRECTORY_URI));

it('resolves a photo against the current document directory', () => {
  expect(fileSystem.getImageSource('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
});

it('percent-encodes a relative path', () => {
  expect(fileSystem.getCacheUri('a b/100%#.zip')).toBe('file:///mock/cache/a%20b/100%25%23.zip');
});

it('reports the free space', () => {
  expect(fileSystem.getAvailableBytes()).toBe(Paths.availableDiskSpace);
});

it('reports the size of a file in bytes', () => {
  expect(fileSystem.getFileSize(SOURCE_URI)).toBe(6);
});

it('reports null as the size of a missing file', () => {
  expect(fileSystem.getFileSize(TARGET_URI)).toBeNull();
});

it('creates missing parent directories when it writes', () => {
  fileSystem.writeFile(TARGET_URI, 'text');

  expect(hasTargetDirectory()).toBe(true);
});

it('replaces the content of an existing file', async () => {
  fileSystem.writeFile(SOURCE_URI, new Uint8Array([1, 2]));

  expect([...(await fileSystem.readBytes(SOURCE_URI))]).toEqual([1, 2]);
});

describe.each(['copyFile', 'moveFile'] as const)('%s', (method) => {
  it('creates missing parent directories', async () => {
    await fileSystem[method](SOURCE_URI, TARGET_URI);

    expect(hasTargetDirectory()).toBe(true);
  });

  it('replaces an existing target', async () => {
    fileSystem.writeFile(TARGET_URI, 'previous');

    await fileSystem[method](SOURCE_URI, TARGET_URI);

    expect(await fileSystem.readText(TARGET_URI)).toBe('神豚');
  });
});

it.each([
  ['copyFile', ['source.txt']],
  ['moveFile', []],
] as const)('after %s the source directory lists the files %j', async (method, expectedNames) => {
  await fileSystem[method](SOURCE_URI, TARGET_URI);

  expect(fileSystem.listFileNames(DIRECTORY_URI)).toEqual(expectedNames);
});

it('lists no names for a missing directory', () => {
  expect(fileSystem.listFileNames(fileSystem.getCacheUri('missing'))).toEqual([]);
});

it('deletes a file', () => {
  fileSystem.deleteFile(SOURCE_URI);

  expect(fileSystem.getFileSize(SOURCE_URI)).toBeNull();
});

it('deletes a directory recursively', () => {
  fileSystem.writeFile(TARGET_URI, 'text');

  fileSystem.deleteDirectory(DIRECTORY_URI);

  expect(fileSystem.getFileSize(TARGET_URI)).toBeNull();
});

it.each(['deleteFile', 'deleteDirectory'] as const)('%s ignores a missing path', (method) => {
  expect(() => fileSystem[method](fileSystem.getCacheUri('missing'))).not.toThrow();
});
