import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  /** The URI of a copy in the cache directory. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No MIME filter: Android providers label CSV and ZIP files inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
