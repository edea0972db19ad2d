import { getOffsetBounds, getZoomedOffset } from './panZoomGeometry';

it('stops large content at the edges of the viewport', () => {
  expect(getOffsetBounds(400, 1000, 0)).toEqual([-600, 0]);
});

it('centres content that is smaller than the viewport', () => {
  expect(getOffsetBounds(400, 200, 0)).toEqual([100, 100]);
});

it('shifts the bounds by scrollOffset', () => {
  expect(getOffsetBounds(400, 1000, 250)).toEqual([-350, 250]);
});

it('keeps the content at focalPoint stationary when the scale doubles', () => {
  const [offset, focalPoint] = [-100, 150];
  const contentPoint = focalPoint - offset;

  const zoomedOffset = getZoomedOffset(offset, focalPoint, 2);

  expect(zoomedOffset + contentPoint * 2).toBe(focalPoint);
});
