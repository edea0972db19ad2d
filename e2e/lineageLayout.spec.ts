import type { Page } from '@playwright/test';

import { buildBowlRecord } from '../dev/testing/builders';
import { SHOPS } from '../src/domain/catalog';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/test';

type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

interface MeasuredNode {
  name: string | null;
  box: Box;
  textBox: Box;
}

async function measureNodes(page: Page): Promise<MeasuredNode[]> {
  const nodes = page.getByTestId('pan-zoom-viewport').getByRole('button');
  await expect(nodes).toHaveCount(SHOPS.length);
  return nodes.evaluateAll((elements) =>
    elements.map((element) => {
      // A range also covers text that overflows its element or is cut off by it.
      const textRange = document.createRange();
      textRange.selectNodeContents(element);
      return {
        name: element.ariaLabel,
        box: element.getBoundingClientRect().toJSON(),
        textBox: textRange.getBoundingClientRect().toJSON(),
      };
    }),
  );
}

function intersectsBox(first: Box, second: Box) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function containsBox(outer: Box, inner: Box) {
  return (
    outer.left <= inner.left &&
    inner.right <= outer.right &&
    outer.top <= inner.top &&
    inner.bottom <= outer.bottom
  );
}

function findLayoutDefects(nodes: MeasuredNode[], viewportWidth: number) {
  return {
    overlapping: nodes.filter((node) =>
      nodes.some((other) => other !== node && intersectsBox(node.box, other.box)),
    ),
    clipped: nodes.filter(({ box, textBox }) => !containsBox(box, textBox)),
    offScreen: nodes.filter(({ box }) => box.left < 0 || box.right > viewportWidth),
  };
}

for (const locale of ['en', 'ja']) {
  for (const width of [320, 390]) {
    test.describe(`locale ${locale} at width ${width}`, () => {
      test.use({ locale, viewport: { width, height: 844 } });

      test('no lineage node overlaps another or clips its name', async ({ page, t }) => {
        // A visited node has the longer label, because of its check mark.
        await openApp(page, { records: SHOPS.map((shop) => buildBowlRecord({ shopId: shop.id })) });
        await openTab(page, t('common.tabs.Lineage'));

        const defects = findLayoutDefects(await measureNodes(page), width);

        expect(defects).toEqual({ overlapping: [], clipped: [], offScreen: [] });
      });
    });
  }
}
