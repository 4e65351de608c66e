import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '../../domain/trip';
import {useFormatter} from '../../hooks/useFormatter';
import {StatisticGrid} from './StatisticGrid';

export function SummaryStatistics({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance, formatDuration, formatSpeed} = useFormatter();
  return (
    <StatisticGrid
      variant="value"
      statistics={[
        [t('common.statistics.distance'), formatDistance(trip.distanceM)],
        [
          t('tripDetail.statistics.movingTime'),
          formatDuration(trip.movingTimeS),
        ],
        [t('common.statistics.average'), formatSpeed(trip.avgSpeedMps)],
      ]}
    />
  );
}
