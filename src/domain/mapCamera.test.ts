import { fitCamera, MAX_ZOOM, projectCoordinates } from './mapCamera';

describe('projectCoordinates', () => {
  it('puts latitude 0 and longitude 0 at the center of the world', () => {
    expect(projectCoordinates({ lat: 0, lng: 0 }, 1)).toEqual({ x: 256, y: 256 });
  });

  it('puts the north-west limit of Web Mercator at the origin', () => {
    const point = projectCoordinates({ lat: 85.051129, lng: -180 }, 0);

    expect(point).toEqual({ x: 0, y: expect.closeTo(0) });
  });
});

describe('fitCamera', () => {
  const south = { lat: 35, lng: 139 };
  const north = { lat: 36, lng: 139.5 };

  it('centers on the bounding box', () => {
    expect(fitCamera([south, south, north], 200).center).toEqual({ lat: 35.5, lng: 139.25 });
  });

  it('scales the longer side to spanDp', () => {
    const { zoom } = fitCamera([south, north], 200);

    expect(projectCoordinates(south, zoom).y - projectCoordinates(north, zoom).y).toBeCloseTo(200);
  });

  it('stops at the maximum zoom for identical positions', () => {
    expect(fitCamera([south, south], 200).zoom).toBe(MAX_ZOOM);
  });
});
