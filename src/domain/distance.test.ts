import { getDistanceMeters } from './distance';

it.each([
  ['latitude', { lat: 35, lng: 139 }, { lat: 36, lng: 139 }, 111.2],
  ['longitude at 60° north', { lat: 60, lng: 139 }, { lat: 60, lng: 140 }, 55.6],
  ['longitude across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
])('measures one degree of %s', (_description, from, to, expectedKilometers) => {
  expect(getDistanceMeters(from, to) / 1000).toBeCloseTo(expectedKilometers, 1);
});
