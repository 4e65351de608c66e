import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';
import type {Coordinates} from '../domain/coordinates';
import type {TileMapProps} from '../services/TileMap';

/** The width of the world at zoom level 0, in screen points. */
const BASE_WORLD_WIDTH = 256;

const MARKER_PROPS = {
  anchor: {x: 0.5, y: 0.5},
  tappable: false,
  // By default Google takes a new snapshot of the icon view for every frame.
  tracksViewChanges: false,
};

function convertToLatLng({lat, lon}: Coordinates): LatLng {
  return {latitude: lat, longitude: lon};
}

export function GoogleMap({
  ref,
  center: {lat, lon},
  scale,
  padding: {top, bottom} = {top: 0, bottom: 0},
  isInteractive,
  polylines = [],
  markers = [],
  cursorMarker,
  onLoad,
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const cursorRef = useRef<MapMarker>(null);
  const [isReady, setIsReady] = useState(false);
  // Part of each marker's key, because an icon is drawn only once.
  const colorScheme = useColorScheme();
  const camera = useMemo<Camera>(
    () => ({
      center: convertToLatLng({lat, lon}),
      zoom: Math.log2(scale / BASE_WORLD_WIDTH),
      heading: 0,
      pitch: 0,
    }),
    [lat, lon, scale],
  );

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateCamera(camera);
    }
  }, [isReady, camera, top, bottom]);

  // `animateMarkerToCoordinate` ignores its duration with the Google provider.
  useImperativeHandle(ref, () => ({
    moveCursorMarker: position =>
      cursorRef.current?.setCoordinates(convertToLatLng(position)),
  }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={camera}
      mapPadding={{top, bottom, left: 0, right: 0}}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}>
      {polylines.map(({coordinates, color, width}, index) => (
        <Polyline
          key={index}
          coordinates={coordinates.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {markers.map(({position, icon}, index) => (
        <Marker
          key={`${colorScheme}-${index}`}
          coordinate={convertToLatLng(position)}
          zIndex={index}
          {...MARKER_PROPS}>
          {icon}
        </Marker>
      ))}
      {cursorMarker && (
        <Marker
          key={colorScheme}
          ref={cursorRef}
          coordinate={convertToLatLng(cursorMarker.position)}
          zIndex={markers.length}
          {...MARKER_PROPS}>
          {cursorMarker.icon}
        </Marker>
      )}
    </MapView>
  );
}
