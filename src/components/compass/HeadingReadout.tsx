import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCompassPoint, roundBearingDeg} from '../../domain/heading';
import {useHeadingSelector, type HeadingStore} from '../../hooks/useHeading';
import {UNKNOWN_VALUE} from '../../i18n/createFormatter';
import {AppText} from '../common/AppText';

interface HeadingReadoutProps {
  headingStore: HeadingStore;
  scale: number;
}

export function HeadingReadout({
  headingStore,
  scale,
}: HeadingReadoutProps): ReactElement {
  const {t} = useTranslation();
  const degrees = useHeadingSelector(headingStore, ({headingDeg}) =>
    roundBearingDeg(headingDeg),
  );
  const point = degrees === null ? null : getCompassPoint(degrees);

  return (
    <View
      accessible
      role="img"
      aria-label={
        point
          ? t('compass.heading', {
              degrees,
              direction: t(`compass.pointNames.${point}`),
            })
          : t('compass.headingUnknown')
      }
      style={styles.readout}>
      <AppText variant="display" color="onDark" style={{fontSize: 56 * scale}}>
        {point ? `${degrees}°` : UNKNOWN_VALUE}
      </AppText>
      {point && (
        <AppText
          variant="display"
          color="onDarkMuted"
          style={{fontSize: 22 * scale, marginTop: -12 * scale}}>
          {t(`compass.points.${point}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
});
