import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getLengthUnit, METERS_PER_UNIT} from '../../domain/units';
import {useFormatter} from '../../hooks/useFormatter';
import {useStartBearingDeg, type HeadingStore} from '../../hooks/useHeading';
import {useSetting} from '../../hooks/useSetting';
import {useAppSelector} from '../../redux/hooks';
import {selectCourseToStart} from '../../redux/selectors/compassSelectors';
import {SensorReading} from '../common/SensorReading';

/** From this many meters or feet, the distance is shown in kilometers or miles. */
const MAX_LENGTH_UNIT_COUNT = 1000;

export function StartReading({
  headingStore,
}: {
  headingStore: HeadingStore;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatLength} = useFormatter();
  const [speedUnit] = useSetting('speedUnit');
  const course = useAppSelector(selectCourseToStart);
  const bearingDeg = useStartBearingDeg(headingStore);

  function describeDirection(): string {
    if (!course || course.trueBearingDeg === null) {
      return t('compass.start.label');
    }
    return bearingDeg === null
      ? t('compass.start.directionUnknown')
      : t('compass.start.bearing', {degrees: bearingDeg});
  }

  function describeDistance(): string {
    if (!course) {
      return t('speed.gps.noFix');
    }
    const unitM = METERS_PER_UNIT[getLengthUnit(speedUnit)];
    const isShort = course.distanceM < MAX_LENGTH_UNIT_COUNT * unitM;
    return (isShort ? formatLength : formatDistance)(course.distanceM).text;
  }

  return (
    <SensorReading
      icon={Flag}
      label={describeDirection()}
      text={describeDistance()}
    />
  );
}
