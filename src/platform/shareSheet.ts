import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  /**
   * Resolves when the sheet closes, also if the user cancelled it. iOS infers the type from the
   * extension of `fileUri`. Android rejects a call while another sheet is open, and the receiving
   * app may read the file after the sheet has closed, so the caller must not delete it then.
   */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
};
