import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useSetting} from '../../hooks/useSetting';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOverSpeedLimit} from '../../redux/slices/speedAlertSlice';
import {AppText} from '../common/AppText';
import {OverLimitLabel} from './OverLimitLabel';
import {SpeedNumber} from './SpeedNumber';

interface HeadUpReadoutProps {
  isMirrored: boolean;
  /** The app is portrait only, so landscape is a rotation of the readout. */
  isLandscape: boolean;
}

export function HeadUpReadout({
  isMirrored,
  isLandscape,
}: HeadUpReadoutProps): ReactElement {
  const {t} = useTranslation();
  const [area, onLayout] = useLayoutSize();
  const [speedUnit] = useSetting('speedUnit');
  const isOverLimit = useAppSelector(selectIsOverSpeedLimit);
  const width = isLandscape ? area.height : area.width;
  const height = area.width;
  const transform = [
    {rotate: isLandscape ? '90deg' : '0deg'},
    {scaleX: isMirrored ? -1 : 1},
  ];

  return (
    <View testID="head-up-area" style={styles.area} onLayout={onLayout}>
      {width > 0 && (
        <View
          testID="head-up-readout"
          style={[styles.readout, {width, height, transform}]}>
          <View
            style={[styles.number, {height: 2 * height, top: -0.53 * height}]}>
            <SpeedNumber
              maxWidth={0.96 * width}
              maxFontSize={height}
              color={isOverLimit ? 'recording' : 'onDark'}
            />
          </View>
          <View style={styles.caption}>
            <AppText variant="title" color="onDarkAccent">
              {t(`common.units.${speedUnit}`)}
            </AppText>
            {isOverLimit && <OverLimitLabel />}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  readout: {justifyContent: 'flex-end'},
  // Taller than the readout, because the font's line is almost twice as tall as its digits.
  number: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingBottom: 16,
  },
});
