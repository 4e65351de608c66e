import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

const WIDTH = 16;
const HEIGHT = 380;

interface DialPointerProps {
  scale: number;
  hasArrow: boolean;
}

/** The fixed mark that shows where the top of the phone points. */
export function DialPointer({scale, hasArrow}: DialPointerProps): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      style={styles.pointer}>
      {hasArrow && <Path d="M0 -176 L7.5 -188 H-7.5 Z" fill={colors.onDark} />}
      <Path
        d="M0 -152 V-119"
        stroke={colors.onDark}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pointer: {position: 'absolute'},
});
