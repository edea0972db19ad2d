import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import NativeMapView, {
  type Camera,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { Coordinates } from '../domain/catalog';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../domain/mapCamera';
import { GOOGLE_MAP_STYLE, mapColors } from '../theme/mapStyle';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

export interface MapMarker {
  /** Must change whenever `pin` looks different: Android redraws a marker only after a layout. */
  key: string;
  position: Coordinates;
  /** The accessibility label. */
  label: string;
  /** Drawn at the center of a 48 dp touch target. */
  pin: ReactElement;
  onPress: () => void;
}

export interface MapViewProps {
  /** The map opens here, and moves here whenever it receives a new object. */
  targetCamera: MapCamera;
  /** Pressing a marker also centers the map on it. */
  markers: readonly MapMarker[];
  /** `null` hides the user's dot. Must be `null` without location permission. */
  userPosition: Coordinates | null;
  /** Called when the camera has stopped moving. */
  onCameraChange: (camera: MapCamera) => void;
  onBackgroundPress: () => void;
}

const CAMERA_ANIMATION_MS = 400;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function GoogleMapView({
  targetCamera,
  markers,
  userPosition,
  onCameraChange,
  onBackgroundPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(targetCamera));
  const [isReady, setIsReady] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    // Android discards camera commands until the map is ready.
    if (!isReady) return;
    mapRef.current?.animateCamera(toNativeCamera(targetCamera), { duration: CAMERA_ANIMATION_MS });
  }, [isReady, targetCamera]);

  function reportCamera(): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom }) => {
        if (zoom === undefined) return;
        onCameraChange({ center: { lat: center.latitude, lng: center.longitude }, zoom });
      },
      // `getCamera` rejects when the native view is gone, and then no pins need clustering.
      () => undefined,
    );
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1, backgroundColor: mapColors.land }}
      loadingBackgroundColor={mapColors.land}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles to the map.
        if (nativeEvent.action !== 'marker-press') onBackgroundPress();
      }}
    >
      {markers.map(({ key, position, label, pin, onPress }) => (
        // On iOS the child view can vanish if `tracksViewChanges` is false or `zIndex` changes.
        <Marker
          key={key}
          coordinate={toLatLng(position)}
          anchor={CENTER_ANCHOR}
          tracksViewChanges
          // Google Maps announces only `title`, which also opens an info window on press.
          title={isScreenReaderEnabled ? label : undefined}
          onPress={onPress}
        >
          <View collapsable={false} className="h-12 w-12 items-center justify-center">
            {pin}
          </View>
        </Marker>
      ))}
    </NativeMapView>
  );
}

function hasGoogleMapsKey(): boolean {
  const extra: { hasGoogleMapsKey?: Record<string, boolean> } = Constants.expoConfig?.extra ?? {};
  return extra.hasGoogleMapsKey?.[Platform.OS] === true;
}

/** `null` when the build has no Google Maps key for this platform. */
export const MapView: ComponentType<MapViewProps> | null = hasGoogleMapsKey()
  ? GoogleMapView
  : null;
