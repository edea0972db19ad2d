import type { MapStyleElement } from 'react-native-maps';

import { colors } from './tokens';

export const mapColors = {
  land: colors.group,
  water: '#0f2033',
  road: colors.field,
  railway: colors.outline,
  label: colors.placeholder,
} as const;

/** Leaves colour to the pins. Railways and stations stay, because fans locate shops by station. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: mapColors.railway }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
