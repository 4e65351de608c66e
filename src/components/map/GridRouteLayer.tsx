import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {getCenterShowingPoint} from '../../domain/route/mapCamera';
import {getRoutePoint} from '../../domain/route/route';
import {useGridCamera} from '../../hooks/useGridCamera';
import {useGridScale} from '../../hooks/useGridScale';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {AnimatedPath} from '../common/AnimatedPath';
import {FitRouteButton} from './FitRouteButton';
import {GridMarker} from './GridMarker';
import {buildBandPaths, buildGridPath} from './gridPaths';
import {GridRouteLine} from './GridRouteLine';
import type {RouteLayerProps} from './routeLayer';
import {ScaleBar} from './ScaleBar';

const CELLS_PER_SCALE_BAR = 2;

/** The route on a blank grid. Its paths are rebuilt on the UI thread, so lines keep their width at any zoom. */
export function GridRouteLayer({
  route,
  bandColors,
  cursor: {sampleIndex},
  viewport,
  width,
  height,
}: RouteLayerProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {camera, transform, gesture, fitRoute} = useGridCamera(
    route.bounds,
    viewport,
  );
  const scale = useGridScale(camera, transform);
  const pathsByBand = useDerivedValue(() =>
    buildBandPaths(route, transform.value),
  );
  const gridProps = useAnimatedProps(() => {
    const cellSize = scale.value.width / CELLS_PER_SCALE_BAR;
    return {d: buildGridPath(width, height, cellSize, transform.value.origin)};
  });
  const viewportBottomStyle = useAnimatedStyle(() => ({
    transform: [{translateY: viewport.value.bottom}],
  }));

  // The camera follows a cursor that would leave the viewport.
  useAnimatedReaction(
    () => sampleIndex.value,
    index => {
      if (index === null) {
        return;
      }
      const {x, y} = getCenterShowingPoint(
        camera.value,
        getRoutePoint(route, index),
        transform.value.scale,
        viewport.value,
      );
      if (x !== camera.value.x || y !== camera.value.y) {
        camera.value = {x, y, zoom: camera.value.zoom};
      }
    },
  );

  const markerProps = {route, transform};
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('tripDetail.map.label')}
          style={[styles.map, {backgroundColor: colors.gridBackground}]}>
          <Svg width={width} height={height}>
            <AnimatedPath stroke={colors.gridLine} animatedProps={gridProps} />
            <GridRouteLine
              pathsByBand={pathsByBand}
              band={null}
              color={colors.surface}
            />
            {bandColors.map((color, band) => (
              <GridRouteLine
                key={band}
                pathsByBand={pathsByBand}
                band={band}
                color={color}
              />
            ))}
          </Svg>
          <GridMarker
            kind="end"
            sampleIndex={route.xs.length - 1}
            {...markerProps}
          />
          <GridMarker kind="start" sampleIndex={0} {...markerProps} />
          <GridMarker
            kind="cursor"
            sampleIndex={sampleIndex}
            {...markerProps}
          />
        </View>
      </GestureDetector>
      <Animated.View style={[styles.scaleBar, viewportBottomStyle]}>
        <ScaleBar scale={scale} />
      </Animated.View>
      <Animated.View style={[styles.fitButton, viewportBottomStyle]}>
        <FitRouteButton
          camera={camera}
          routeCenter={route.bounds.center}
          onPress={fitRoute}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {...StyleSheet.absoluteFill, overflow: 'hidden'},
  scaleBar: {
    position: 'absolute',
    bottom: '100%',
    left: SCREEN_MARGIN,
    paddingBottom: 10,
    pointerEvents: 'none',
  },
  fitButton: {
    position: 'absolute',
    bottom: '100%',
    right: SCREEN_MARGIN - 4,
    paddingBottom: 4,
  },
});
