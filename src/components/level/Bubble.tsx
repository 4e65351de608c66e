import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import type {LevelReading} from '../../domain/level';
import type {LevelStore} from '../../hooks/useLevel';
import {useSampleSelector} from '../../hooks/useSampleStore';
import {useColors} from '../../theme/useColors';

function getHighEdge({
  isLevel,
  displayedTilt: {pitchDeg, rollDeg},
}: LevelReading): 'level' | 'top' | 'bottom' | 'left' | 'right' {
  if (isLevel) {
    return 'level';
  }
  if (Math.abs(pitchDeg) >= Math.abs(rollDeg)) {
    return pitchDeg > 0 ? 'top' : 'bottom';
  }
  return rollDeg > 0 ? 'left' : 'right';
}

interface BubbleProps {
  diameter: number;
  levelStore: LevelStore;
}

/** Invisible without a reading, because a centered bubble would claim that the phone is level. */
export function Bubble({diameter, levelStore}: BubbleProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const gradientId = useId();
  const highEdge = useSampleSelector(levelStore, getHighEdge);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`level.bubble.${highEdge ?? 'unknown'}`)}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={36}
            cy={30}
            r={85}>
            <Stop offset="0" stopColor={colors.onDark} />
            <Stop
              offset="1"
              stopColor={
                highEdge === 'level' ? colors.signalGood : colors.onDarkAccent
              }
            />
          </RadialGradient>
        </Defs>
        {highEdge && (
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        )}
      </Svg>
    </View>
  );
}
