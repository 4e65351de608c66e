import type {TFunction} from 'i18next';
import type {TripTotals} from '../../domain/tripList';
import type {Formatter} from '../../i18n/createFormatter';

function formatTotalTime(
  totalTimeS: number,
  t: TFunction,
  {formatNumber}: Formatter,
): string {
  const minutes = Math.round(totalTimeS / 60);
  if (minutes < 60) {
    return `${formatNumber(minutes, 0)}\u00a0${t('common.units.min')}`;
  }
  const hours = minutes / 60;
  return `${formatNumber(hours, hours < 10 ? 1 : 0)}\u00a0${t('common.units.h')}`;
}

/** Returns "24 trips · 612.0 km · 31 h". A time that rounds to 0 min is left out. */
export function formatTripTotals(
  {tripCount, distanceM, totalTimeS}: TripTotals,
  t: TFunction,
  formatter: Formatter,
): string {
  const figures = [
    t('trips.tripCount', {
      count: tripCount,
      formattedCount: formatter.formatNumber(tripCount, 0),
    }),
    formatter.formatDistance(distanceM).text,
  ];
  if (totalTimeS >= 30) {
    figures.push(formatTotalTime(totalTimeS, t, formatter));
  }
  return figures.join(' · ');
}
