import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type {MapTransform} from '../../domain/route/mapCamera';
import {getRoutePoint, type Route} from '../../domain/route/route';
import {MARKER_SIZE, MarkerIcon, type MarkerKind} from './MarkerIcon';

interface GridMarkerProps {
  kind: MarkerKind;
  route: Route;
  /** The marker is hidden while the value is null. */
  sampleIndex: number | DerivedValue<number | null>;
  transform: DerivedValue<MapTransform>;
}

export function GridMarker({
  kind,
  route,
  sampleIndex,
  transform,
}: GridMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const index =
      typeof sampleIndex === 'number' ? sampleIndex : sampleIndex.value;
    const {x, y} = getRoutePoint(route, index ?? 0);
    const {origin, scale} = transform.value;
    return {
      opacity: index === null ? 0 : 1,
      transform: [
        {translateX: origin.x + x * scale},
        {translateY: origin.y + y * scale},
      ],
    };
  });
  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <MarkerIcon kind={kind} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {position: 'absolute', left: -MARKER_SIZE / 2, top: -MARKER_SIZE / 2},
});
