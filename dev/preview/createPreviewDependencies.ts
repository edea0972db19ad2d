import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { version } from '../../package.json';
import { type ApiConfig, appInfo } from '../../src/platform/appConfig';
import type { AppDependencies } from '../../src/platform/dependencies';
import { documentPicker } from '../../src/platform/documentPicker';
import { imageEncoder } from '../../src/platform/imageEncoder';
import { locationProvider } from '../../src/platform/locationProvider';
import { networkMonitor } from '../../src/platform/networkMonitor';
import { photoPicker } from '../../src/platform/photoPicker';
import { PreviewMapView } from '../fakes/map/PreviewMapView';
import { createFakeZipArchiver } from '../fakes/zipArchiver';
import { copyUrlToCache, downloadFile, openBrowserFileSystem } from './browserFiles';
import { captureElement } from './captureElement';
import { openPreviewConnection } from './databaseFaults';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { getPreviewOption } from './previewOptions';

/** Uses the phone's implementation wherever its library also runs in a browser. */
export async function createPreviewDependencies(apiConfig: ApiConfig): Promise<AppDependencies> {
  const fileSystem = await openBrowserFileSystem();

  return {
    appInfo: { ...appInfo, version },
    apiConfig,
    openSqlConnection: openPreviewConnection,
    generateUuid: randomUUID,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    fileSystem,
    zipArchiver: createFakeZipArchiver(fileSystem),
    documentPicker: {
      async pickDocument() {
        const file = await documentPicker.pickDocument();
        return file && { ...file, uri: await copyUrlToCache(fileSystem, file.uri, file.name) };
      },
    },
    photoPicker: {
      ...photoPicker,
      requestCameraPermission: () => Promise.resolve(getPreviewOption('camera') !== 'denied'),
      async pickFromLibrary(selectionLimit) {
        if (getPreviewOption('library') === 'denied') return 'photosDenied';
        const result = await photoPicker.pickFromLibrary(selectionLimit);
        if (result === 'photosDenied') return result;
        return result.map((photo) => ({ ...photo, exifDateTime: getPreviewOption('captureTime') }));
      },
    },
    imageEncoder: {
      async encodeJpeg(sourceUri, maxEdgePx) {
        const image = await imageEncoder.encodeJpeg(sourceUri, maxEdgePx);
        return { ...image, uri: await copyUrlToCache(fileSystem, image.uri, 'image.jpg') };
      },
    },
    viewCapturer: {
      async captureSquarePng(view, edgePx) {
        // In a browser, a view's ref is its DOM element.
        const dataUrl = await captureElement(view as unknown as HTMLElement, edgePx);
        return copyUrlToCache(fileSystem, dataUrl, 'signboard.png');
      },
    },
    shareSheet: { shareFile: (fileUri, mimeType) => downloadFile(fileSystem, fileUri, mimeType) },
    linkOpener: {
      openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
      openSystemSettings: () => Promise.resolve(alert('A phone opens the app’s system settings.')),
    },
    locationProvider,
    networkMonitor,
    DateTimePicker: PreviewDateTimePicker,
    MapView: getPreviewOption('map') === 'none' ? null : PreviewMapView,
  };
}
