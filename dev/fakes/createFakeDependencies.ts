import { randomUUID } from 'node:crypto';

import type { AppDependencies } from '../../src/platform/dependencies';
import type { ImageEncoder } from '../../src/platform/imageEncoder';
import { createServiceContext, type ServiceContext } from '../../src/services/serviceContext';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { openMemoryConnection } from './sqlConnection';
import { createFakeNetwork, type FakeNetwork } from './timeline/createFakeNetwork';
import { createFakeStore } from './timeline/store';
import { createFakeZipArchiver } from './zipArchiver';

export interface FakeDependencies extends AppDependencies {
  fileSystem: FakeFileSystem;
  network: FakeNetwork;
  /** What the app has passed to the share sheet, oldest first. */
  sharedFiles: { fileUri: string; mimeType: string }[];
}

export type FakeContext = FakeDependencies & ServiceContext;

/** Copies the bytes unchanged and reports a 4:3 image of the maximum size. */
function createFakeImageEncoder(fileSystem: FakeFileSystem): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxEdgePx) {
      const uri = fileSystem.getCacheUri(`${randomUUID()}.jpg`);
      await fileSystem.copyFile(sourceUri, uri);
      return { uri, width: maxEdgePx, height: maxEdgePx * 0.75 };
    },
  };
}

/**
 * Creates one in-memory phone for a test or a benchmark. Its data outlives the app, so starting the
 * app again with the same object is a restart. Pickers are cancelled and location is denied.
 */
export function createFakeDependencies(): FakeDependencies {
  const connection = openMemoryConnection();
  const fileSystem = createFakeFileSystem();
  const network = createFakeNetwork(createFakeStore(randomUUID));
  const sharedFiles: FakeDependencies['sharedFiles'] = [];

  return {
    appInfo: { version: '1.0.0', supportUrl: null },
    network,
    apiConfig: { baseUrl: 'http://localhost', adapter: network.adapter },
    openSqlConnection: () => connection,
    generateUuid: randomUUID,
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeKeyValueStorage(),
    fileSystem,
    zipArchiver: createFakeZipArchiver(fileSystem),
    documentPicker: { pickDocument: () => Promise.resolve(null) },
    photoPicker: {
      requestCameraPermission: () => Promise.resolve(true),
      takePhoto: () => Promise.resolve([]),
      pickFromLibrary: () => Promise.resolve([]),
      getPendingPhotos: () => Promise.resolve([]),
    },
    imageEncoder: createFakeImageEncoder(fileSystem),
    viewCapturer: {
      captureSquarePng: (_view, edgePx) =>
        Promise.resolve(fileSystem.getCacheUri(`capture-${edgePx}.png`)),
    },
    sharedFiles,
    shareSheet: {
      shareFile(fileUri, mimeType) {
        sharedFiles.push({ fileUri, mimeType });
        return Promise.resolve();
      },
    },
    linkOpener: { openUrl: () => Promise.resolve(), openSystemSettings: () => Promise.resolve() },
    locationProvider: {
      requestPermission: () => Promise.resolve(false),
      getCurrentPosition: () => Promise.reject(new Error('Location permission is denied')),
    },
    networkMonitor: network.monitor,
    DateTimePicker: () => null,
    MapView: null,
  };
}

export function createFakeContext(): Promise<FakeContext> {
  return createServiceContext(createFakeDependencies());
}
