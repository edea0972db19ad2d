import type { ComponentType } from 'react';

export type MapViewProps = object;

/** `null` when the build has no Google Maps key for this platform. */
export const MapView: ComponentType<MapViewProps> | null = null;
