import { type Coordinates, getShop, type Shop, SHOPS } from './catalog';
import { MAX_ZOOM, MIN_ZOOM, projectCoordinates, STREET_ZOOM, TOKYO_CAMERA } from './mapCamera';
import { clusterShops, getExpansionCamera, PIN_DIAMETER_DP } from './shopClusters';

const ICHIJOJI_SHOPS = ['jiro-kyoto', 'ikedaya-ichijoji', 'yume-wo-katare-kyoto'].map(getShop);
const SAMPLE_ZOOMS = [MIN_ZOOM, 5.5, 7, 8.25, 9.9, 11, 12.5, 14.75, MAX_ZOOM];
const MAX_PRESS_COUNT = 5;

function getDistanceDp(from: Coordinates, to: Coordinates, zoom: number) {
  const start = projectCoordinates(from, zoom);
  const end = projectCoordinates(to, zoom);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function findCluster(shop: Shop, zoom: number) {
  return clusterShops(SHOPS, zoom).find((cluster) => cluster.shops.includes(shop))!;
}

/** Starts from the view of Japan, and presses the shop's cluster until the shop has its own pin. */
function isReachable(shop: Shop) {
  let zoom = MIN_ZOOM;
  for (let pressCount = 0; pressCount <= MAX_PRESS_COUNT; pressCount++) {
    const cluster = findCluster(shop, zoom);
    if (cluster.shops.length === 1) return true;
    zoom = getExpansionCamera(cluster, zoom).zoom;
  }
  return false;
}

describe('clusterShops', () => {
  const mita = getShop('jiro-mita');
  const meguro = getShop('jiro-meguro');
  const touchingZoom = Math.log2(PIN_DIAMETER_DP / getDistanceDp(mita, meguro, 0));

  it('keeps two pins separate when they almost touch', () => {
    expect(clusterShops([mita, meguro], touchingZoom + 0.01)).toHaveLength(2);
  });

  it('merges two pins at their midpoint when they overlap slightly', () => {
    expect(clusterShops([mita, meguro], touchingZoom - 0.01)).toEqual([
      {
        center: { lat: (mita.lat + meguro.lat) / 2, lng: (mita.lng + meguro.lng) / 2 },
        shops: [mita, meguro],
      },
    ]);
  });

  it('returns no clusters for no shops', () => {
    expect(clusterShops([], TOKYO_CAMERA.zoom)).toEqual([]);
  });

  it.each(SAMPLE_ZOOMS)('includes each shop exactly once at zoom %d', (zoom) => {
    const shopIds = clusterShops(SHOPS, zoom).flatMap(({ shops }) => shops.map(({ id }) => id));

    expect(shopIds.sort()).toEqual(SHOPS.map(({ id }) => id).sort());
  });

  it.each(SAMPLE_ZOOMS)('leaves no overlapping pins at zoom %d', (zoom) => {
    const centers = clusterShops(SHOPS, zoom).map(({ center }) => center);

    const distancesDp = centers.flatMap((center, index) =>
      centers.slice(index + 1).map((otherCenter) => getDistanceDp(center, otherCenter, zoom)),
    );
    expect(Math.min(...distancesDp)).toBeGreaterThanOrEqual(PIN_DIAMETER_DP);
  });

  it('gives most Tokyo shops their own pin at the opening zoom', () => {
    const tokyoShops = SHOPS.filter((shop) => shop.areaEn.endsWith('Tokyo'));

    const unclusteredShops = tokyoShops.filter(
      (shop) => findCluster(shop, TOKYO_CAMERA.zoom).shops.length === 1,
    );

    expect(unclusteredShops.length).toBeGreaterThan(tokyoShops.length / 2);
  });

  it('gives every shop its own pin at street zoom', () => {
    expect(clusterShops(SHOPS, STREET_ZOOM)).toHaveLength(SHOPS.length);
  });
});

describe('getExpansionCamera', () => {
  it('separates the three Ichijoji shops with one press', () => {
    const cluster = findCluster(getShop('jiro-kyoto'), TOKYO_CAMERA.zoom);

    const { zoom } = getExpansionCamera(cluster, TOKYO_CAMERA.zoom);

    expect(new Set(cluster.shops)).toEqual(new Set(ICHIJOJI_SHOPS));
    expect(clusterShops(ICHIJOJI_SHOPS, zoom)).toHaveLength(3);
  });

  it(`reaches every shop from the view of Japan within ${MAX_PRESS_COUNT} presses`, () => {
    expect(SHOPS.filter((shop) => !isReachable(shop))).toEqual([]);
  });

  it('zooms in one level when the cluster already fills the view', () => {
    expect(getExpansionCamera({ center: TOKYO_CAMERA.center, shops: SHOPS }, 8).zoom).toBe(9);
  });
});
