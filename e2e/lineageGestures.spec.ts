import type { Page } from '@playwright/test';

import { MAX_SCALE } from '../src/components/lineage/panZoomGeometry';
import { openApp, openTab, pressButton } from './support/app';
import { expect, test } from './support/test';

const GESTURE_STEP_COUNT = 12;

/** `getTouchPoints` maps the gesture's progress, from 0 to 1, to the position of each finger. */
async function performGesture(
  page: Page,
  getTouchPoints: (progress: number) => { x: number; y: number }[],
) {
  const client = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / GESTURE_STEP_COUNT),
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function dragTree(page: Page, distanceX: number, distanceY: number) {
  return performGesture(page, (progress) => [
    { x: 100 + distanceX * progress, y: 450 + distanceY * progress },
  ]);
}

function zoomInFully(page: Page) {
  return performGesture(page, (progress) => [
    { x: 185 - 170 * progress, y: 300 },
    { x: 205 + 170 * progress, y: 300 },
  ]);
}

async function getOriginBox(page: Page) {
  return (await page.getByLabel('Mita Honten, not visited').boundingBox())!;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Lineage');
});

test('dragging pans the tree', async ({ page }) => {
  const initialBox = await getOriginBox(page);

  await dragTree(page, 0, -300);

  await expect.poll(async () => (await getOriginBox(page)).y).toBeLessThan(initialBox.y - 200);
});

test('dragging stops at the edges of the tree', async ({ page }) => {
  const initialBox = await getOriginBox(page);

  await dragTree(page, 200, 200);

  expect(await getOriginBox(page)).toEqual(initialBox);
});

test('a tree shorter than the viewport stays at the top', async ({ page }) => {
  const initialBox = await getOriginBox(page);
  await page.setViewportSize({ width: 390, height: 4400 });

  await dragTree(page, 0, 200);

  expect(await getOriginBox(page)).toEqual(initialBox);
});

test('pinching zooms up to the maximum scale', async ({ page }) => {
  const initialBox = await getOriginBox(page);

  await zoomInFully(page);

  await expect
    .poll(async () => (await getOriginBox(page)).width / initialBox.width)
    .toBeCloseTo(MAX_SCALE);
});

test('Reset view restores the initial position and scale', async ({ page }) => {
  const initialBox = await getOriginBox(page);
  await zoomInFully(page);
  await expect.poll(() => getOriginBox(page)).not.toEqual(initialBox);

  await pressButton(page, 'Reset view');

  await expect.poll(() => getOriginBox(page)).toEqual(initialBox);
});

test('tapping a node opens Shop Detail', async ({ page }) => {
  await page.getByLabel('Meguro, not visited').tap();

  await expect(page.getByRole('heading', { name: 'Meguro', exact: true })).toBeVisible();
});
