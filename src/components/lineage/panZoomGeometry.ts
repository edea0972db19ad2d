export const MIN_SCALE = 0.5;
export const MAX_SCALE = 2.5;

export type OffsetBounds = [min: number, max: number];

/** Content larger than the viewport always covers it. Smaller content is centred. */
export function getOffsetBounds(
  viewportSize: number,
  scaledContentSize: number,
  scrollOffset: number,
): OffsetBounds {
  'worklet';
  const freeSpace = viewportSize - scaledContentSize;
  if (freeSpace < 0) return [scrollOffset + freeSpace, scrollOffset];
  return [scrollOffset + freeSpace / 2, scrollOffset + freeSpace / 2];
}

export function clampOffset(offset: number, [min, max]: OffsetBounds): number {
  'worklet';
  return Math.min(Math.max(offset, min), max);
}

/** Returns the offset that keeps the content at `focalPoint` stationary while the scale changes. */
export function getZoomedOffset(offset: number, focalPoint: number, scaleChange: number): number {
  'worklet';
  return focalPoint - (focalPoint - offset) * scaleChange;
}
