import {extent} from 'd3-array';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {interpolate} from 'react-native-reanimated';
import type {
  ChartSeries,
  TrackProfile,
} from '../../../domain/route/trackProfile';
import {useFormatter} from '../../../hooks/useFormatter';
import type {TrackCursor} from '../../../hooks/useTrackCursor';
import {useWorkletState} from '../../../hooks/useWorkletState';
import type {Quantity} from '../../../i18n/createFormatter';
import {SectionHeading} from '../SectionHeading';
import {getDistanceAtIndexM, getIndexAtDistance} from './cursorPosition';

const ACCESSIBILITY_STEP_COUNT = 20;

interface ChartFrameProps {
  title: string;
  series: ChartSeries;
  formatValue: (value: number) => Quantity;
  profile: TrackProfile;
  cursor: TrackCursor;
  children: ReactNode;
}

/**
 * A chart's heading with the reading at the cursor. VoiceOver treats it as a slider. It renders as
 * the cursor moves, and `children` do not.
 */
export function ChartFrame({
  title,
  series: {distancesM, values},
  formatValue,
  profile,
  cursor: {sampleIndex},
  children,
}: ChartFrameProps): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatDuration} = useFormatter();
  const cursorIndex = useWorkletState(sampleIndex);
  const distanceM = getDistanceAtIndexM(profile, cursorIndex ?? 0);

  function formatReading(): string {
    if (cursorIndex === null) {
      const [min = 0, max = 0] = extent(values);
      return t('tripDetail.chart.range', {
        min: formatValue(min).text,
        max: formatValue(max).text,
      });
    }
    const value = interpolate(distanceM, distancesM, values, 'clamp');
    const reading = `${formatDistance(distanceM).text} · ${formatValue(value).text}`;
    if (profile.durationS === 0) {
      return reading;
    }
    const timeS = interpolate(cursorIndex, profile.indexes, profile.timesS);
    return `${formatDuration(timeS).text} · ${reading}`;
  }

  function stepCursor({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepM = (direction * profile.distanceM) / ACCESSIBILITY_STEP_COUNT;
    sampleIndex.value = getIndexAtDistance(profile, distanceM + stepM);
  }

  const reading = formatReading();
  return (
    <View
      accessible
      // Unlike `role="slider"`, this sets the iOS trait.
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuetext={reading}
      onAccessibilityAction={stepCursor}>
      {cursorIndex === null ? (
        <SectionHeading title={title} detail={t('tripDetail.chart.hint')} />
      ) : (
        <SectionHeading title={title} detail={reading} detailColor="accent" />
      )}
      {children}
    </View>
  );
}
