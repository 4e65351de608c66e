import {shiftToLocalTime} from '../timeOfDay';

type FormatDate = (timeMs: number, utcOffsetMinutes: number) => string;

/** Each shows the local time at `utcOffsetMinutes`, whatever the device's present time zone. */
export interface DateFormats {
  /** "9:12 AM" or "09:12" */
  formatTime: FormatDate;
  /** "Sat, Jan 2" */
  formatDay: FormatDate;
  /** "Jan 2, 2027" */
  formatFullDate: FormatDate;
  /** "January 2027" */
  formatMonth: FormatDate;
}

function createDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): FormatDate {
  let format: Intl.DateTimeFormat | undefined;
  return (timeMs, utcOffsetMinutes) => {
    format ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: 'UTC',
    });
    return format.format(shiftToLocalTime(timeMs, utcOffsetMinutes));
  };
}

export function createDateFormats(
  languageTag: string,
  uses24HourClock: boolean,
): DateFormats {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return {
    formatTime: createDateFormat(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
    }),
    formatDay: createDateFormat(languageTag, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    }),
    formatFullDate: createDateFormat(languageTag, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
    formatMonth: createDateFormat(languageTag, {
      year: 'numeric',
      month: 'long',
    }),
  };
}
