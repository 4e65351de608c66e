import {range} from 'd3-array';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

const SIZE = 200;
const GRID_SPACING = 25;
const GRID_PATH = range(GRID_SPACING, SIZE, GRID_SPACING)
  .map(offset => `M${offset} 0V${SIZE}M0 ${offset}H${SIZE}`)
  .join('');

/** A route that is yet to be traveled, on a round map grid. */
export function EmptyTripsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.disc, {backgroundColor: colors.gridBackground}]}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={GRID_PATH} stroke={colors.gridLine} />
        <Path
          d="M48 140C88 160 76 98 106 100S144 106 146 74"
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="2 10"
        />
        <Circle
          cx={48}
          cy={140}
          r={9}
          fill={colors.success}
          stroke={colors.onDark}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.pin}>
        <MapPin size={38} color={colors.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {borderRadius: SIZE / 2, overflow: 'hidden'},
  pin: {position: 'absolute', left: 127, top: 32},
});
