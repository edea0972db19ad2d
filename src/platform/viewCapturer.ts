import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapturer {
  /** Renders a mounted, square, non-collapsable view to a PNG file and returns its URI. */
  captureSquarePng(view: View, edgePx: number): Promise<string>;
}

export const viewCapturer: ViewCapturer = {
  async captureSquarePng(view, edgePx) {
    // view-shot takes points on iOS and pixels on Android.
    const edge = Platform.OS === 'ios' ? edgePx / PixelRatio.get() : edgePx;
    const path = await captureRef(view, { format: 'png', width: edge, height: edge });
    // iOS returns a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};
