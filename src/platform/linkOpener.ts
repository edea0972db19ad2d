import * as Linking from 'expo-linking';

export interface LinkOpener {
  /** Opens `url` in the app that handles it, or in the browser. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
}

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
