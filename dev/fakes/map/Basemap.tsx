import type { ReactElement } from 'react';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { AppText } from '../../../src/components/ui/AppText';
import { type Point, TOKYO_CAMERA } from '../../../src/domain/mapCamera';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { mapColors } from '../../../src/theme/mapStyle';
import coastline from './coastline.json';
import { CITIES, TOKYO_DISTRICTS, TOKYO_RAILWAYS, TOKYO_RIVERS } from './landmarks';
import { MapOverlay } from './MapOverlay';
import { getViewportPoint, type Viewport } from './viewport';

const MIN_DETAIL_ZOOM = 10;
/** The grid shows movement where the viewport contains no other feature. */
const GRID_SPACING_DP = 64;

/** Paths are projected once, around this viewport's center. A transform then follows the camera. */
const PATH_VIEWPORT: Viewport = { ...TOKYO_CAMERA, width: 0, height: 0 };

function parsePolyline(polyline: string): Point[] {
  return polyline.split(' ').map((pair) => {
    const [lng, lat] = pair.split(',');
    return getViewportPoint(PATH_VIEWPORT, { lat: Number(lat), lng: Number(lng) });
  });
}

/** Rounds each vertex with a quadratic curve, which hides the low resolution of the data. */
function buildSmoothPath(polyline: string): string {
  const commands = parsePolyline(polyline).map(({ x, y }, index, points) => {
    const next = points[index + 1] ?? { x, y };
    const values = index === 0 ? [x, y] : [x, y, (x + next.x) / 2, (y + next.y) / 2];
    return `${index === 0 ? 'M' : 'Q'}${values.map((value) => value.toFixed(1)).join(' ')}`;
  });
  return commands.join('');
}

const LAND_PATH = coastline.map(buildSmoothPath).join('');
const RIVER_PATH = Object.values(TOKYO_RIVERS).map(buildSmoothPath).join('');
const RAILWAY_PATH = Object.values(TOKYO_RAILWAYS).map(buildSmoothPath).join('');

export function Basemap({ viewport }: { viewport: Viewport }): ReactElement {
  const language = useLanguage();
  const origin = getViewportPoint(viewport, PATH_VIEWPORT.center);
  const scale = 2 ** (viewport.zoom - PATH_VIEWPORT.zoom);
  const hasDetail = viewport.zoom >= MIN_DETAIL_ZOOM;

  return (
    <>
      <Svg width="100%" height="100%" style={{ backgroundColor: mapColors.water }}>
        <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`} fill="none">
          <Path
            d={LAND_PATH}
            fill={mapColors.land}
            stroke={mapColors.road}
            strokeWidth={1.5 / scale}
          />
          {hasDetail && (
            <>
              <Path d={RIVER_PATH} stroke={mapColors.water} strokeWidth={6} strokeLinecap="round" />
              <Path d={RAILWAY_PATH} stroke={mapColors.railway} strokeWidth={1.25 / scale} />
            </>
          )}
        </G>
        <Defs>
          <Pattern
            id="grid"
            patternUnits="userSpaceOnUse"
            x={origin.x % GRID_SPACING_DP}
            y={origin.y % GRID_SPACING_DP}
            width={GRID_SPACING_DP}
            height={GRID_SPACING_DP}
          >
            <Path
              d={`M0 ${GRID_SPACING_DP}V0H${GRID_SPACING_DP}`}
              fill="none"
              stroke={mapColors.label}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" opacity={0.12} />
      </Svg>
      {(hasDetail ? TOKYO_DISTRICTS : CITIES).map((landmark) => (
        <MapOverlay key={landmark.en} viewport={viewport} position={landmark}>
          {/* A city's label is offset to clear the cluster that covers the city. */}
          <AppText
            variant="chart"
            style={{ color: mapColors.label }}
            className={`w-24 text-center tracking-wider ${hasDetail ? '' : 'mt-14'}`}
          >
            {landmark[language]}
          </AppText>
        </MapOverlay>
      ))}
    </>
  );
}
