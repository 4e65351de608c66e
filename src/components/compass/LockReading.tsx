import Check from 'lucide-react-native/icons/check';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  convertMagneticBearing,
  getTurnDeg,
  roundBearingDeg,
} from '../../domain/heading';
import {useHeadingSelector, type HeadingStore} from '../../hooks/useHeading';
import {SensorReading} from '../common/SensorReading';

/** A hand cannot hold a phone steadier than this. */
const ON_COURSE_TOLERANCE_DEG = 1;

const TURN_ICONS = {onCourse: Check, left: CornerUpLeft, right: CornerUpRight};

function getTurnName(turnDeg: number): keyof typeof TURN_ICONS {
  if (Math.abs(turnDeg) <= ON_COURSE_TOLERANCE_DEG) {
    return 'onCourse';
  }
  return turnDeg < 0 ? 'left' : 'right';
}

interface LockReadingProps {
  headingStore: HeadingStore;
  lockBearingDeg: number;
}

export function LockReading({
  headingStore,
  lockBearingDeg,
}: LockReadingProps): ReactElement | null {
  const {t} = useTranslation();
  const bearingDeg = useHeadingSelector(headingStore, heading =>
    convertMagneticBearing(lockBearingDeg, heading),
  );
  const headingDeg = useHeadingSelector(headingStore, heading =>
    roundBearingDeg(heading.headingDeg),
  );
  if (bearingDeg === null || headingDeg === null) {
    return null;
  }
  const turnDeg = getTurnDeg(headingDeg, bearingDeg);
  const turnName = getTurnName(turnDeg);
  return (
    <SensorReading
      icon={TURN_ICONS[turnName]}
      label={t('compass.lock.bearing', {degrees: bearingDeg})}
      text={t(`compass.lock.${turnName}`, {degrees: Math.abs(turnDeg)})}
    />
  );
}
