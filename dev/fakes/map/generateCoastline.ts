// Extracts Japan from world-atlas (Natural Earth 1:10m, public domain), so that the preview does not
// bundle the whole world. Run with `npx tsx dev/fakes/map/generateCoastline.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const JAPAN_ISO_CODE = '392';

const atlasPath = require.resolve('world-atlas/countries-10m.json');
const atlas = JSON.parse(readFileSync(atlasPath, 'utf8')) as Topology<{
  countries: GeometryCollection;
}>;
const japan = feature(atlas, atlas.objects.countries).features.find(
  ({ id }) => id === JAPAN_ISO_CODE,
);
if (japan?.geometry.type !== 'MultiPolygon') {
  throw new Error(`${atlasPath} has no MultiPolygon with id "${JAPAN_ISO_CODE}"`);
}

const polylines = japan.geometry.coordinates
  .flat()
  .map((ring) =>
    ring.map((position) => position.map((degrees) => degrees.toFixed(3)).join(',')).join(' '),
  );
writeFileSync(path.join(__dirname, 'coastline.json'), `${JSON.stringify(polylines, null, 2)}\n`);
