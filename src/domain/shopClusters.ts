import Supercluster from 'supercluster';

import type { Coordinates, Shop } from './catalog';
import { clampZoom, fitCamera, getWorldSizeDp, type MapCamera } from './mapCamera';
import { sumBy } from './sumBy';

export const PIN_DIAMETER_DP = 34;

/** Fits between the map's controls on the smallest phone. */
const EXPANDED_CLUSTER_SPAN_DP = 200;

/** The shops that share one pin. A single shop has its own. */
export interface ShopCluster {
  center: Coordinates;
  shops: readonly Shop[];
}

type ClusterProperties = Pick<ShopCluster, 'shops'>;

function createCluster(shops: readonly Shop[]): ShopCluster {
  const lat = sumBy(shops, (shop) => shop.lat) / shops.length;
  const lng = sumBy(shops, (shop) => shop.lng) / shops.length;
  return { center: { lat, lng }, shops };
}

function mergeOverlappingClusters(clusters: ShopCluster[], zoom: number): ShopCluster[] {
  // Supercluster rounds zoom down, which would merge pins up to two diameters apart. An index with
  // one level, whose only tile is the world at `zoom`, measures exact distances.
  const index = new Supercluster<ClusterProperties, ClusterProperties>({
    maxZoom: 0,
    extent: getWorldSizeDp(zoom),
    radius: PIN_DIAMETER_DP,
    reduce: (accumulated, { shops }) => {
      accumulated.shops = [...accumulated.shops, ...shops];
    },
  }).load(
    clusters.map(({ center, shops }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [center.lng, center.lat] },
      properties: { shops },
    })),
  );
  const mergedClusters = index
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) => createCluster(properties.shops));

  // A merged cluster has a new center, where it can overlap another pin.
  return mergedClusters.length < clusters.length
    ? mergeOverlappingClusters(mergedClusters, zoom)
    : clusters;
}

/** Groups only the shops whose pins would overlap at `zoom`. */
export function clusterShops(shops: readonly Shop[], zoom: number): ShopCluster[] {
  const singleShopClusters = shops.map((shop) => createCluster([shop]));
  return mergeOverlappingClusters(singleShopClusters, zoom);
}

/** Returns the camera that spreads out `cluster`, at least one level closer than `currentZoom`. */
export function getExpansionCamera(cluster: ShopCluster, currentZoom: number): MapCamera {
  const { center, zoom } = fitCamera(cluster.shops, EXPANDED_CLUSTER_SPAN_DP);
  return { center, zoom: clampZoom(Math.max(zoom, currentZoom + 1)) };
}
