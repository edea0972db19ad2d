import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appInfo, getApiConfig } from './appConfig';
import { DateTimePicker } from './DateTimePicker';
import type { AppDependencies } from './dependencies';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imageEncoder } from './imageEncoder';
import { secureStorage } from './keyValueStorage';
import { linkOpener } from './linkOpener';
import { locationProvider } from './locationProvider';
import { MapView } from './MapView';
import { networkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { openSqlConnection } from './sqlConnection';
import { viewCapturer } from './viewCapturer';
import { zipArchiver } from './zipArchiver';

export const nativeDependencies: AppDependencies = {
  appInfo,
  apiConfig: getApiConfig(),
  openSqlConnection,
  generateUuid: randomUUID,
  keyValueStorage: AsyncStorage,
  secureStorage,
  fileSystem,
  zipArchiver,
  documentPicker,
  photoPicker,
  imageEncoder,
  viewCapturer,
  shareSheet,
  linkOpener,
  locationProvider,
  networkMonitor,
  DateTimePicker,
  MapView,
};
