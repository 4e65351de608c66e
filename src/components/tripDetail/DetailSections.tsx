import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {TrackChart} from './chart/TrackChart';
import {SectionNote} from './SectionNote';
import type {SectionProps} from './sectionProps';
import {SheetSection} from './SheetSection';
import {SplitList} from './SplitList';
import {StatisticGrid} from './StatisticGrid';

/** What the sheet adds at its highest position. */
export function DetailSections({
  trip,
  track,
  cursor,
  width,
}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatLength, formatPace, formatSpeed} =
    useFormatter();
  const labels = t('tripDetail.statistics', {returnObjects: true});

  return (
    <>
      <SheetSection>
        <StatisticGrid
          variant="subtitle"
          statistics={[
            [t('common.statistics.topSpeed'), formatSpeed(trip.maxSpeedMps)],
            [labels.totalTime, formatDuration(trip.totalTimeS)],
            [labels.pace, formatPace(trip.avgSpeedMps)],
            [
              labels.elevationGain,
              formatLength(trip.maxAltM === null ? null : trip.elevGainM),
            ],
            [labels.minAltitude, formatLength(trip.minAltM)],
            [labels.maxAltitude, formatLength(trip.maxAltM)],
          ]}
        />
      </SheetSection>
      {track?.profile.speedSeries && (
        <>
          <SheetSection>
            {track.profile.altitudeSeries ? (
              <TrackChart
                kind="elevation"
                series={track.profile.altitudeSeries}
                profile={track.profile}
                cursor={cursor}
                width={width}
              />
            ) : (
              <SectionNote text={t('tripDetail.chart.noAltitude')} />
            )}
          </SheetSection>
          <SheetSection>
            <SplitList trip={trip} track={track} />
          </SheetSection>
        </>
      )}
    </>
  );
}
