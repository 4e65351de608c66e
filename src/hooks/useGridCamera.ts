import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampToBounds,
  getMapTransform,
  zoomCamera,
  type MapCamera,
  type MapTransform,
  type Viewport,
} from '../domain/route/mapCamera';
import {getMetersPerMapUnit, type MapBounds} from '../domain/route/mercator';

const MIN_ZOOM = 0.5;
const MAX_SCREEN_POINTS_PER_METER = 8;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

interface GridCamera {
  camera: SharedValue<MapCamera>;
  transform: DerivedValue<MapTransform>;
  /** Drag to pan; pinch or double-tap to zoom. */
  gesture: ComposedGesture;
  fitRoute: () => void;
}

export function useGridCamera(
  bounds: MapBounds,
  viewport: DerivedValue<Viewport>,
): GridCamera {
  const fittedCamera = {...bounds.center, zoom: 1};
  const camera = useSharedValue<MapCamera>(fittedCamera);
  const transform = useDerivedValue(() =>
    getMapTransform(camera.value, bounds, viewport.value),
  );

  const gesture = useMemo(() => {
    function getZoomedCamera(x: number, y: number, factor: number): MapCamera {
      'worklet';
      const {origin, scale} = transform.value;
      const maxScale =
        MAX_SCREEN_POINTS_PER_METER * getMetersPerMapUnit(bounds.center.y);
      const zoomedCamera = zoomCamera(
        camera.value,
        {x: (x - origin.x) / scale, y: (y - origin.y) / scale},
        clamp(factor, MIN_ZOOM / camera.value.zoom, maxScale / scale),
      );
      return {...zoomedCamera, ...clampToBounds(zoomedCamera, bounds)};
    }

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {x, y, zoom} = camera.value;
        const {scale} = transform.value;
        const center = {x: x - changeX / scale, y: y - changeY / scale};
        camera.value = {...clampToBounds(center, bounds), zoom};
      });
    const pinch = Gesture.Pinch().onChange(({focalX, focalY, scaleChange}) => {
      camera.value = getZoomedCamera(focalX, focalY, scaleChange);
    });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({x, y}) => {
        camera.value = withTiming(
          getZoomedCamera(x, y, DOUBLE_TAP_ZOOM_FACTOR),
        );
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
  }, [bounds, camera, transform]);

  function fitRoute(): void {
    camera.value = withTiming(fittedCamera);
  }

  return {camera, transform, gesture, fitRoute};
}
