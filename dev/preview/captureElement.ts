import { getFontEmbedCSS, toPng } from 'html-to-image';

import { SIGNBOARD_FONT_FAMILY } from '../../src/theme/typography';

/** Renders a square element to a PNG data URL. view-shot's browser version loses SVG fonts. */
export async function captureElement(element: HTMLElement, edgePx: number): Promise<string> {
  // html-to-image embeds only the fonts of HTML elements, not those of SVG text.
  element.style.fontFamily = SIGNBOARD_FONT_FAMILY;
  return toPng(element, {
    fontEmbedCSS: await getFontEmbedCSS(element),
    canvasWidth: edgePx,
    canvasHeight: edgePx,
    pixelRatio: 1,
  });
}
