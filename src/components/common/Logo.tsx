import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M22 83.3 A42 42 0 1 1 78 83.3"
        fill="none"
        stroke={colors.onDark}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M68 28 L28 58 L47 57 Z" fill={colors.onDark} />
      <Path d="M68 28 L47 57 L51 76 Z" fill={colors.marker} />
    </Svg>
  );
}
