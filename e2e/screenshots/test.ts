import path from 'node:path';

import { expect, test as appTest } from '../support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export function getScreenshotPath(name: string) {
  return path.join(OUTPUT_DIRECTORY, appTest.info().project.name, `${name}.png`);
}

interface Fixtures {
  /** Writes `screenshots/<project>/<name>.png`. A `height` shows more of a scrolling screen. */
  captureScreen: (name: string, options?: { height: number }) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  captureScreen: ({ page, viewport }, provide) =>
    provide(async (name, options) => {
      await page.setViewportSize({ ...viewport!, ...options });
      const outputPath = getScreenshotPath(name);

      // Two identical frames mean that images have loaded and layout has settled.
      let previousImage: Buffer = Buffer.alloc(0);
      await expect
        .poll(
          async () => {
            const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
            const isStable = image.equals(previousImage);
            previousImage = image;
            return isStable;
          },
          { intervals: [200] },
        )
        .toBe(true);

      await page.setViewportSize(viewport!);
    }),
});
