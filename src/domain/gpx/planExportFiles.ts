import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {shiftToLocalTime} from '../timeOfDay';
import type {Trip} from '../trip';

// A point takes less than 500 bytes, so that each file stays under the import limit of 500 MB.
const MAX_FILE_POINT_COUNT = 900_000;
// In UTF-16 code units of up to 3 bytes each. A file name may have 255 bytes.
const MAX_TITLE_LENGTH = 70;
// Separators and what Windows forbids, then everything below the space.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|]|[^ -\ud7ff\ue000-\u{10ffff}]/gu;

export interface ExportFile {
  fileName: string;
  trips: Trip[];
}

/** What a file is named after. */
interface ExportLabel {
  title: string;
  timeMs: number;
  utcOffsetMinutes: number;
}

function formatBaseName({
  title,
  timeMs,
  utcOffsetMinutes,
}: ExportLabel): string {
  const date = shiftToLocalTime(timeMs, utcOffsetMinutes)
    .toISOString()
    .slice(0, 10);
  const safeTitle = [...graphemeSegments(title.replace(UNSAFE_CHARACTERS, ' '))]
    .filter(({index, segment}) => index + segment.length <= MAX_TITLE_LENGTH)
    .map(({segment}) => segment)
    .join('');
  return `${date} ${safeTitle}`.replace(/\s+/g, ' ').trim();
}

/** Puts `trips` in one file, or in several numbered ones when one would be too large to import. */
export function planExportFiles(
  trips: Trip[],
  label: ExportLabel,
): ExportFile[] {
  const groups: Trip[][] = [];
  let pointCount = Infinity;
  for (const trip of trips) {
    if (pointCount + trip.pointCount > MAX_FILE_POINT_COUNT) {
      groups.push([]);
      pointCount = 0;
    }
    groups.at(-1)?.push(trip);
    pointCount += trip.pointCount;
  }
  const baseName = formatBaseName(label);
  return groups.map((group, index) => ({
    fileName:
      groups.length > 1
        ? `${baseName} ${index + 1}-${groups.length}.gpx`
        : `${baseName}.gpx`,
    trips: group,
  }));
}
