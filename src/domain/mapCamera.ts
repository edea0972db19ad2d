import type { Coordinates } from './catalog';

export interface MapCamera {
  center: Coordinates;
  /** A Google Maps zoom level, which can be fractional. */
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Fits all of Japan on a phone. */
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
export const CITY_ZOOM = 11;
/** Separates the two closest shops of the catalog. */
export const STREET_ZOOM = 16;

export const TOKYO_CAMERA: MapCamera = { center: { lat: 35.685, lng: 139.742 }, zoom: CITY_ZOOM };

const TILE_SIZE_DP = 256;

export function getWorldSizeDp(zoom: number): number {
  return TILE_SIZE_DP * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns the Web Mercator position, in dp from the north-west corner of the world at `zoom`. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSizeDp = getWorldSizeDp(zoom);
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (0.5 + lng / 360) * worldSizeDp,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSizeDp,
  };
}

/** Returns the camera at which the longer side of the bounding box of `positions` is `spanDp`. */
export function fitCamera(positions: readonly Coordinates[], spanDp: number): MapCamera {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const northWest = { lat: Math.max(...latitudes), lng: Math.min(...longitudes) };
  const southEast = { lat: Math.min(...latitudes), lng: Math.max(...longitudes) };
  const topLeft = projectCoordinates(northWest, 0);
  const bottomRight = projectCoordinates(southEast, 0);
  const baseSpanDp = Math.max(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y);
  return {
    center: { lat: (northWest.lat + southEast.lat) / 2, lng: (northWest.lng + southEast.lng) / 2 },
    zoom: clampZoom(Math.log2(spanDp / baseSpanDp)),
  };
}
