import type {Measurement, Segment, Trip} from '../trip';

// xmllint rejects a decimal with more than 24 digits.
const MAX_FRACTION_DIGITS = 20;
// Everything outside the Char production of XML 1.0: control characters and unpaired surrogates.
const NON_XML_CHARACTERS =
  /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Rhumb"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:rhumb="urn:rhumb:gpx:1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
`;
export const DOCUMENT_END = '</gpx>\n';
export const TRACK_END = '</trk>\n';
export const SEGMENT_START = '<trkseg>\n';

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Keeps every digit, so that an import gives the same statistics. xsd:decimal allows no exponent. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(MAX_FRACTION_DIGITS) : text;
}

function formatNumberElement(name: string, value: number | null): string {
  return value === null ? '' : `<${name}>${formatDecimal(value)}</${name}>`;
}

function formatTimeElement(name: string, timeMs: number | null): string {
  return timeMs === null
    ? ''
    : `<${name}>${new Date(timeMs).toISOString()}</${name}>`;
}

function formatParentElement(name: string, children: string): string {
  return children === '' ? '' : `<${name}>${children}</${name}>`;
}

export function formatTrackStart(trip: Trip): string {
  const extensions = formatParentElement(
    'extensions',
    formatTimeElement('rhumb:tripStartedAt', Date.parse(trip.startedAt)) +
      formatNumberElement('rhumb:tripPointCount', trip.pointCount) +
      formatNumberElement('rhumb:utcOffsetMinutes', trip.utcOffsetMinutes),
  );
  return `<trk>\n<name>${escapeText(trip.name)}</name>\n${extensions}\n`;
}

/** `segment` is undefined for a trip without times. */
export function formatSegmentEnd(segment: Segment | undefined): string {
  const extensions = formatParentElement(
    'extensions',
    formatTimeElement('rhumb:segmentStartedAt', segment?.startedAtMs ?? null) +
      formatTimeElement('rhumb:segmentEndedAt', segment?.endedAtMs ?? null),
  );
  return `${extensions}</trkseg>\n`;
}

export function formatPoint(point: Measurement): string {
  // The schemas exclude longitude 180 and course 360, which equal -180 and 0.
  const lon = point.lon === 180 ? -180 : point.lon;
  const courseDeg = point.courseDeg === 360 ? 0 : point.courseDeg;
  const extensions =
    formatParentElement(
      'gpxtpx:TrackPointExtension',
      formatNumberElement('gpxtpx:speed', point.speedMps) +
        formatNumberElement('gpxtpx:course', courseDeg),
    ) +
    formatNumberElement('rhumb:hAcc', point.hAccM) +
    formatNumberElement('rhumb:altGpsM', point.altGpsM) +
    formatNumberElement('rhumb:pressureHPa', point.pressureHPa);
  return (
    `<trkpt lat="${formatDecimal(point.lat)}" lon="${formatDecimal(lon)}">` +
    formatNumberElement('ele', point.altFusedM) +
    formatTimeElement('time', point.t) +
    `<extensions>${extensions}</extensions></trkpt>\n`
  );
}
