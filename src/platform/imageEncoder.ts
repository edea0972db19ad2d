import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export interface EncodedImage {
  /** The URI of a new file in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Re-encodes the pixels as JPEG, which drops all metadata. Never enlarges the image. */
  encodeJpeg(sourceUri: string, maxEdgePx: number): Promise<EncodedImage>;
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxEdgePx) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // The picker can report dimensions of 0, so the decoded image is measured instead.
      original = await context.renderAsync();
      if (Math.max(original.width, original.height) > maxEdgePx) {
        // Given both dimensions, `resize` would distort the image.
        const isLandscape = original.width >= original.height;
        context.resize(isLandscape ? { width: maxEdgePx } : { height: maxEdgePx });
        resized = await context.renderAsync();
      }
      const { uri, width, height } = await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
