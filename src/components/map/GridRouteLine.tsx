import type {ReactElement} from 'react';
import {useAnimatedProps, type DerivedValue} from 'react-native-reanimated';
import {AnimatedPath} from '../common/AnimatedPath';
import {ROUTE_LINE_WIDTH, ROUTE_OUTLINE_WIDTH} from './routeLayer';

interface GridRouteLineProps {
  pathsByBand: DerivedValue<Record<number, string>>;
  /** Null draws the outline beneath all bands. */
  band: number | null;
  color: string;
}

export function GridRouteLine({
  pathsByBand,
  band,
  color,
}: GridRouteLineProps): ReactElement {
  const pathProps = useAnimatedProps(() => ({
    d:
      band === null
        ? Object.values(pathsByBand.value).join('')
        : (pathsByBand.value[band] ?? ''),
  }));
  return (
    <AnimatedPath
      fill="none"
      stroke={color}
      strokeWidth={band === null ? ROUTE_OUTLINE_WIDTH : ROUTE_LINE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      animatedProps={pathProps}
    />
  );
}
