import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import type {MapCamera, MapTransform} from '../domain/route/mapCamera';
import {getMetersPerMapUnit} from '../domain/route/mercator';
import {getScaleBarLength, type ScaleBarLength} from '../domain/route/scaleBar';
import {getDistanceUnit, getLengthUnit, METERS_PER_UNIT} from '../domain/units';
import {useSetting} from './useSetting';

const MIN_SCALE_BAR_WIDTH = 48;

/** `width` is the length on the screen. */
export type GridScale = ScaleBarLength & {width: number};

/** Returns the round length that sizes the scale bar and the grid's cells. It is exact at the camera's center. */
export function useGridScale(
  camera: DerivedValue<MapCamera>,
  transform: DerivedValue<MapTransform>,
): DerivedValue<GridScale> {
  const [speedUnit] = useSetting('speedUnit');
  const smallUnitM = METERS_PER_UNIT[getLengthUnit(speedUnit)];
  const largeUnitM = METERS_PER_UNIT[getDistanceUnit(speedUnit)];
  return useDerivedValue(() => {
    const metersPerPoint =
      getMetersPerMapUnit(camera.value.y) / transform.value.scale;
    const length = getScaleBarLength(
      MIN_SCALE_BAR_WIDTH * metersPerPoint,
      smallUnitM,
      largeUnitM,
    );
    return {...length, width: length.lengthM / metersPerPoint};
  });
}
