import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';
import {AppText} from '../common/AppText';
import {buildGridPath} from './gridPaths';

const CELL_SIZE = 32;

/** An empty grid with a spinner in its upper half, clear of the sheet. */
export function MapLoadingView(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {width, height} = useWindowDimensions();
  return (
    <View style={[styles.map, {backgroundColor: colors.gridBackground}]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={buildGridPath(width, height, CELL_SIZE, {x: width / 2, y: -1})}
          stroke={colors.gridLine}
        />
      </Svg>
      <View style={styles.message}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText variant="captionStrong" color="textMuted" align="center">
          {t('tripDetail.map.loading')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  message: {
    height: '55%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
});
