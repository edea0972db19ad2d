import { useEffect } from 'react';
import { Pressable } from 'react-native';

import type { MapViewProps } from '../../src/platform/MapView';

/** Renders every marker as a button, wherever the camera is, and completes camera moves at once. */
export function MockMapView({
  targetCamera,
  markers,
  onCameraChange,
  onBackgroundPress,
}: MapViewProps) {
  useEffect(() => onCameraChange(targetCamera), [targetCamera, onCameraChange]);

  return (
    <>
      <Pressable role="button" aria-label="Map background" onPress={onBackgroundPress} />
      {markers.map(({ key, label, pin, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {pin}
        </Pressable>
      ))}
    </>
  );
}
