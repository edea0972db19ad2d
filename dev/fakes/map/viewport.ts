import type { Coordinates } from '../../../src/domain/catalog';
import {
  getWorldSizeDp,
  type MapCamera,
  type Point,
  projectCoordinates,
} from '../../../src/domain/mapCamera';

export interface Viewport extends MapCamera {
  width: number;
  height: number;
}

/** Returns the offset of `position` from the viewport's top left corner. */
export function getViewportPoint(
  { center, zoom, width, height }: Viewport,
  position: Coordinates,
): Point {
  const centerPoint = projectCoordinates(center, zoom);
  const point = projectCoordinates(position, zoom);
  return { x: point.x - centerPoint.x + width / 2, y: point.y - centerPoint.y + height / 2 };
}

/** Returns the camera after the map has been dragged by `offset` dp. */
export function panCamera({ center, zoom }: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectCoordinates(center, zoom);
  const worldSizeDp = getWorldSizeDp(zoom);
  const mercatorY = (0.5 - (y - offset.y) / worldSizeDp) * 2 * Math.PI;
  const lat = (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
  const lng = ((x - offset.x) / worldSizeDp - 0.5) * 360;
  return { center: { lat, lng }, zoom };
}
