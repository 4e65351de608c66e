import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/useColors';
import {TrackChart} from './chart/TrackChart';
import {ReplayControls} from './ReplayControls';
import {SectionNote} from './SectionNote';
import type {SectionProps} from './sectionProps';
import {SheetSection} from './SheetSection';

/** The speed chart and the replay. A track without times shows its elevation chart here instead. */
export function MainChartSection({
  track,
  cursor,
  width,
}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  if (!track) {
    return (
      <SheetSection>
        <View style={[styles.skeleton, {backgroundColor: colors.background}]} />
      </SheetSection>
    );
  }
  const {profile} = track;
  const {speedSeries, altitudeSeries} = profile;
  const chartProps = {profile, cursor, width};
  if (speedSeries) {
    return (
      <SheetSection>
        <TrackChart kind="speed" series={speedSeries} {...chartProps} />
        <ReplayControls profile={profile} cursor={cursor} />
      </SheetSection>
    );
  }
  const reason = profile.distanceM > 0 ? 'noTimes' : 'noMovement';
  return (
    <SheetSection>
      {altitudeSeries && (
        <TrackChart kind="elevation" series={altitudeSeries} {...chartProps} />
      )}
      <SectionNote text={t(`tripDetail.chart.${reason}`)} />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  // As high as the chart with its controls, so that the sheet stays still when they appear.
  skeleton: {height: 193, borderRadius: CONTROL_RADIUS},
});
