import type {TFunction} from 'i18next';
import type {DateFormats} from '../domain/format/dateFormats';
import {shiftToLocalTime} from '../domain/timeOfDay';
import type {Trip} from '../domain/trip';

/** Describes when `trip` took place, in its own time zone. Dates show their year unless it is that of `nowMs`. */
export function formatTripPeriod(
  trip: Pick<Trip, 'startedAt' | 'endedAt' | 'utcOffsetMinutes' | 'totalTimeS'>,
  nowMs: number,
  t: TFunction,
  {formatDay, formatFullDate, formatTime}: DateFormats,
): string {
  const {utcOffsetMinutes} = trip;
  const startMs = Date.parse(trip.startedAt);
  if (trip.endedAt === null || trip.totalTimeS === null) {
    return t('tripDetail.period.imported', {
      date: formatFullDate(startMs, utcOffsetMinutes),
    });
  }

  const endMs = Date.parse(trip.endedAt);
  const getYear = (timeMs: number): number =>
    shiftToLocalTime(timeMs, utcOffsetMinutes).getUTCFullYear();
  const formatDate =
    getYear(startMs) === getYear(nowMs) ? formatDay : formatFullDate;
  const fields = {
    startDate: formatDate(startMs, utcOffsetMinutes),
    startTime: formatTime(startMs, utcOffsetMinutes),
    endDate: formatDate(endMs, utcOffsetMinutes),
    endTime: formatTime(endMs, utcOffsetMinutes),
  };
  return fields.startDate === fields.endDate
    ? t('tripDetail.period.singleDay', {...fields, date: fields.startDate})
    : t('tripDetail.period.multiDay', fields);
}
