import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Route} from '../../domain/route/route';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useTileMap} from '../../hooks/useTileMap';
import type {TrackCursor} from '../../hooks/useTrackCursor';
import {SPEED_BAND_COLORS} from '../../theme/colors';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {GridRouteLayer} from './GridRouteLayer';
import {MapFooter} from './MapFooter';
import {TileRouteLayer} from './TileRouteLayer';

const MIN_VIEWPORT_HEIGHT = 130;
const FADE_CONFIG = {duration: 180};

interface RouteMapProps {
  route: Route;
  cursor: TrackCursor;
  width: number;
  height: number;
  /** The height of the part that the sheet leaves. */
  visibleHeight: DerivedValue<number>;
  /** Floats over the top of the map. */
  header: ReactNode;
}

/** Fades an overlay out when overlays of `overlayHeight` in all would leave too little room for the route. */
function useOverlayOpacity(
  visibleHeight: DerivedValue<number>,
  overlayHeight: number,
): DerivedValue<number> {
  const hasRoom = useDerivedValue(
    () => visibleHeight.value - overlayHeight >= MIN_VIEWPORT_HEIGHT,
  );
  return useDerivedValue(() => withTiming(Number(hasRoom.value), FADE_CONFIG));
}

/** The route on map tiles. Until those have loaded, and whenever they are unavailable, it is on the grid. */
export function RouteMap({
  visibleHeight,
  header,
  ...routeProps
}: RouteMapProps): ReactElement {
  const {width, height} = routeProps;
  const {speedRange} = routeProps.route;
  const {accent} = useColors();
  const isVisible = useIsScreenVisible('TripDetail');
  const {TileMap, status, onLoad} = useTileMap(isVisible);
  const [{height: headerHeight}, onHeaderLayout] = useLayoutSize();
  const [{height: footerHeight}, onFooterLayout] = useLayoutSize();
  const footerOpacity = useOverlayOpacity(visibleHeight, footerHeight);
  const headerOpacity = useOverlayOpacity(
    visibleHeight,
    headerHeight + footerHeight,
  );

  const viewport = useDerivedValue(() => ({
    width,
    top: headerHeight * headerOpacity.value,
    bottom:
      Math.min(visibleHeight.value, height) -
      footerHeight * footerOpacity.value,
  }));
  const headerStyle = useAnimatedStyle(() => ({opacity: headerOpacity.value}));
  const footerStyle = useAnimatedStyle(() => ({
    opacity: footerOpacity.value,
    transform: [{translateY: viewport.value.bottom}],
  }));
  const bandColors = useMemo(
    () => (speedRange ? SPEED_BAND_COLORS : [accent]),
    [speedRange, accent],
  );

  const layerProps = {...routeProps, bandColors, viewport};
  return (
    <>
      {TileMap && (
        <TileRouteLayer TileMap={TileMap} onLoad={onLoad} {...layerProps} />
      )}
      {status !== 'loaded' && <GridRouteLayer {...layerProps} />}
      <Animated.View style={[styles.overlay, headerStyle]}>
        <View onLayout={onHeaderLayout} style={styles.header}>
          {header}
        </View>
      </Animated.View>
      <Animated.View style={[styles.overlay, footerStyle]}>
        <View onLayout={onFooterLayout} style={styles.footer}>
          <MapFooter
            isMapUnavailable={isVisible && status === 'unavailable'}
            speedRange={speedRange}
          />
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  header: {paddingTop: 12},
  footer: {paddingBottom: 12},
});
