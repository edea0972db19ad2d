import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../../src/components/ui/IconButton';
import { clampZoom } from '../../../src/domain/mapCamera';
import type { MapMarker, MapViewProps } from '../../../src/platform/MapView';
import { Basemap } from './Basemap';
import { MapOverlay } from './MapOverlay';
import { panCamera } from './viewport';

/** Stands in for Google Maps in the browser preview. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { targetCamera, markers, userPosition, onCameraChange, onBackgroundPress } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(targetCamera);
  const [appliedTarget, setAppliedTarget] = useState(targetCamera);
  const [wasDragged, setWasDragged] = useState(false);
  const viewport = { ...camera, ...size };

  if (targetCamera !== appliedTarget) {
    setAppliedTarget(targetCamera);
    setCamera(targetCamera);
  }

  useEffect(() => onCameraChange(camera), [camera, onCameraChange]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onBegin(() => setWasDragged(false))
        .onStart(() => setWasDragged(true))
        .onChange(({ changeX, changeY }) => {
          setCamera((current) => panCamera(current, { x: changeX, y: changeY }));
        }),
    [],
  );

  function changeZoom(step: number): void {
    setCamera({ ...camera, zoom: clampZoom(camera.zoom + step) });
  }

  // The browser also reports a click at the end of a drag.
  function pressMarker({ position, onPress }: MapMarker): void {
    if (wasDragged) return;
    setCamera({ ...camera, center: position });
    onPress();
  }

  function pressBackground(): void {
    if (!wasDragged) onBackgroundPress();
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        className="flex-1 select-none overflow-clip"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={pressBackground}
          className="absolute inset-0 outline-none"
        >
          <Basemap viewport={viewport} />
        </Pressable>
        {userPosition && (
          <MapOverlay viewport={viewport} position={userPosition}>
            <View testID="user-dot" className="rounded-full bg-[#4285f440] p-3">
              <View className="h-5 w-5 rounded-full border-[3px] border-primary bg-[#4285f4]" />
            </View>
          </MapOverlay>
        )}
        {markers.map((marker) => (
          <MapOverlay key={marker.key} viewport={viewport} position={marker.position}>
            <Pressable
              role="button"
              aria-label={marker.label}
              onPress={() => pressMarker(marker)}
              className="h-12 w-12 items-center justify-center rounded-full"
            >
              {marker.pin}
            </Pressable>
          </MapOverlay>
        ))}
        <View className="absolute right-5 top-36 rounded-full bg-field">
          <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => changeZoom(-1)} />
        </View>
      </View>
    </GestureDetector>
  );
}
