import {getDistanceM} from '../coordinates';
import {MAX_TRIP_POINT_COUNT} from '../trip';
import {createGpxPoint, setPointField, setTrackField} from './gpxFields';
import {
  createGpxSegment,
  type GpxPoint,
  type GpxTrack,
  type GpxTrackHeader,
} from './gpxTrack';
import {parseName, parseUtcOffsetMinutes} from './gpxValues';

/** Receives the elements inside one `trk` or `rte`, by lower-case local name. */
export interface TrackParser {
  openElement(localName: string, attributes: Record<string, string>): void;
  closeElement(localName: string, text: string, isDirectChild: boolean): void;
  finishTrack(): void;
}

export function createTrackParser(
  kind: GpxTrackHeader['kind'],
  documentName: string | null,
  onTrack: (track: GpxTrack) => void,
): TrackParser {
  const header: GpxTrackHeader = {
    kind,
    name: documentName,
    utcOffsetMinutes: null,
    startedAtMs: null,
    exportedPointCount: null,
  };
  let track: GpxTrack = {header, partIndex: 0, pointCount: 0, segments: []};
  let segment = createGpxSegment();
  let openPoint: GpxPoint | null = null;
  let hasReadTime = false;

  function finishSegment(): void {
    track.segments.push(segment);
    segment = createGpxSegment();
  }

  function finishTrack(): void {
    if (segment.points.length > 0) {
      finishSegment();
    }
    onTrack(track);
  }

  /** The next part repeats the last point, so that the step between the parts is not lost. */
  function startNextPart(): void {
    const lastPoint = segment.points.at(-1);
    finishTrack();
    segment = createGpxSegment(lastPoint ? [{...lastPoint}] : []);
    track = {
      header,
      partIndex: track.partIndex + 1,
      pointCount: segment.points.length,
      segments: [],
    };
  }

  function addPoint(point: GpxPoint): void {
    if (track.pointCount === MAX_TRIP_POINT_COUNT) {
      startNextPart();
    }
    const lastPoint = segment.points.at(-1);
    if (lastPoint) {
      point.pathLengthM =
        lastPoint.pathLengthM + getDistanceM(lastPoint, point);
    }
    segment.points.push(point);
    track.pointCount += 1;
  }

  function closePointElement(
    point: GpxPoint,
    localName: string,
    text: string,
  ): void {
    if (localName === 'trkpt' || localName === 'rtept') {
      addPoint(point);
      openPoint = null;
      return;
    }
    setPointField(point, localName, text);
    if (!hasReadTime && point.t !== null) {
      hasReadTime = true;
      header.utcOffsetMinutes ??= parseUtcOffsetMinutes(text);
    }
  }

  return {
    openElement(localName, attributes) {
      if (localName === 'trkpt' || localName === 'rtept') {
        openPoint = createGpxPoint(attributes);
      }
    },
    closeElement(localName, text, isDirectChild) {
      if (openPoint) {
        closePointElement(openPoint, localName, text);
      } else if (localName === 'trkseg') {
        finishSegment();
      } else if (localName === 'name' && isDirectChild) {
        header.name = parseName(text) ?? header.name;
      } else {
        setTrackField(header, segment, localName, text);
      }
    },
    finishTrack,
  };
}
