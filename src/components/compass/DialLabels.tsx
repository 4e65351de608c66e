import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SharedValue} from 'react-native-reanimated';
import {getCompassPoint} from '../../domain/heading';
import {AppText} from '../common/AppText';
import {DialItem} from './DialItem';

const CARDINAL_BEARINGS_DEG = range(0, 360, 90);
const CARDINAL_RADIUS = 103;
const LABELED_BEARINGS_DEG = range(0, 360, 30);
const DEGREE_LABEL_RADIUS = 166;
const MIN_DEGREE_FONT_SIZE = 10;

interface DialLabelsProps {
  scale: number;
  hasDegreeLabels: boolean;
  rotationDeg: SharedValue<number>;
}

export function DialLabels({
  scale,
  hasDegreeLabels,
  rotationDeg,
}: DialLabelsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {CARDINAL_BEARINGS_DEG.map(bearingDeg => (
        <DialItem
          key={bearingDeg}
          bearingDeg={bearingDeg}
          radius={CARDINAL_RADIUS * scale}
          rotationDeg={rotationDeg}>
          <AppText
            variant="display"
            color={bearingDeg === 0 ? 'marker' : 'onDark'}
            style={{fontSize: 25 * scale}}>
            {t(`compass.points.${getCompassPoint(bearingDeg)}`)}
          </AppText>
        </DialItem>
      ))}
      {hasDegreeLabels &&
        LABELED_BEARINGS_DEG.map(bearingDeg => (
          <DialItem
            key={bearingDeg}
            bearingDeg={bearingDeg}
            radius={DEGREE_LABEL_RADIUS * scale}
            rotationDeg={rotationDeg}>
            <AppText
              variant="captionStrong"
              color="onDarkMuted"
              maxFontSizeMultiplier={1}
              style={{fontSize: Math.max(MIN_DEGREE_FONT_SIZE, 14 * scale)}}>
              {bearingDeg}
            </AppText>
          </DialItem>
        ))}
    </>
  );
}
