import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { fileSystem } from './fileSystem';

export interface PickedDocument {
  /** The URI of a copy in the cache directory, which the caller may move or delete. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

async function copyToCache(contentUri: string): Promise<string> {
  const copyUri = fileSystem.getCacheUri('picked-document');
  try {
    await fileSystem.copyFile(contentUri, copyUri);
    return copyUri;
  } catch (error) {
    // A partial copy would keep a full disk full.
    fileSystem.deleteFile(copyUri);
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // On Android the library copies on the main thread, so a large backup would freeze the app.
    const copyToCacheDirectory = Platform.OS !== 'android';
    // No MIME filter: Android providers label CSV and ZIP files inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const uri = copyToCacheDirectory ? asset.uri : await copyToCache(asset.uri);
    return { uri, name: asset.name };
  },
};
