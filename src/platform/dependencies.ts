import type { ComponentType } from 'react';

import type { SqlConnection } from '../db/database';
import type { ApiConfig, AppInfo } from './appConfig';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder } from './imageEncoder';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './MapView';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { ViewCapturer } from './viewCapturer';
import type { ZipArchiver } from './zipArchiver';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
  appInfo: AppInfo;
  apiConfig: ApiConfig;
  openSqlConnection: () => Promise<SqlConnection>;
  generateUuid: () => string;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  fileSystem: FileSystem;
  zipArchiver: ZipArchiver;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  viewCapturer: ViewCapturer;
  shareSheet: ShareSheet;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** `null` when the build has no Google Maps key, because mounting the map would crash. */
  MapView: ComponentType<MapViewProps> | null;
}
