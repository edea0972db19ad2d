import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  /**
   * Resolves when the sheet closes, also if the user cancelled it. iOS infers the type from the
   * extension of `fileUri`. Android rejects a call while another sheet is open.
   */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
};
