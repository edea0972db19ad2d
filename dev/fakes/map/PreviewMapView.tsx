import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../../src/components/ui/IconButton';
import { clampZoom } from '../../../src/domain/mapCamera';
import type { MapViewProps } from '../../../src/platform/MapView';
import { Basemap } from './Basemap';
import { MapOverlay } from './MapOverlay';
import { panCamera } from './viewport';

/** Stands in for Google Maps in the browser preview. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const { targetCamera, markers, userPosition, onZoomChange, onBackgroundPress } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(targetCamera);
  const [appliedTarget, setAppliedTarget] = useState(targetCamera);
  const viewport = { ...camera, ...size };

  if (targetCamera !== appliedTarget) {
    setAppliedTarget(targetCamera);
    setCamera(targetCamera);
  }

  useEffect(() => onZoomChange(camera.zoom), [camera.zoom, onZoomChange]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => {
          setCamera((current) => panCamera(current, { x: changeX, y: changeY }));
        }),
    [],
  );
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onBackgroundPress);

  function changeZoom(step: number): void {
    setCamera({ ...camera, zoom: clampZoom(camera.zoom + step) });
  }

  return (
    <View
      testID="map"
      className="flex-1 select-none overflow-clip"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View aria-hidden className="absolute inset-0">
          <Basemap viewport={viewport} />
        </View>
      </GestureDetector>
      {userPosition && (
        <MapOverlay viewport={viewport} position={userPosition}>
          <View testID="user-dot" className="rounded-full bg-[#4285f440] p-3">
            <View className="h-5 w-5 rounded-full border-[3px] border-primary bg-[#4285f4]" />
          </View>
        </MapOverlay>
      )}
      {markers.map(({ key, position, label, pin, onPress }) => (
        <MapOverlay key={key} viewport={viewport} position={position}>
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => {
              setCamera({ ...camera, center: position });
              onPress();
            }}
            className="h-12 w-12 items-center justify-center rounded-full"
          >
            {pin}
          </Pressable>
        </MapOverlay>
      ))}
      <View className="absolute right-5 top-32 rounded-full bg-field">
        <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => changeZoom(-1)} />
      </View>
    </View>
  );
}
