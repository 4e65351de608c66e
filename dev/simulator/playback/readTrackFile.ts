import {getDistanceM} from '../../../src/domain/coordinates';
import {readGpxTracks} from '../../../src/domain/gpx/readGpxTracks';
import type {TimedMeasurement} from '../../../src/domain/recording/recording';
import type {Measurement} from '../../../src/domain/trip';
import {
  parseSensorLog,
  type SensorSample,
} from '../../sensorLog/parseSensorLog';
import {getPressureHPa, VERTICAL_ACCURACY_M} from '../readings';
import {createTrack, type Track} from './createTrack';

const UNTIMED_SPEED_MPS = 5;
const ALTITUDE_SMOOTHING_MS = 30_000;

/** Keeps the points that have a time. A track without usable times gets those of a constant speed. */
function getTimedPoints(points: Measurement[]): TimedMeasurement[] {
  const timedPoints = points.filter(
    (point): point is TimedMeasurement => point.t !== null,
  );
  const distinctTimeCount = new Set(timedPoints.map(({t}) => t)).size;
  if (distinctTimeCount > points.length / 2) {
    return timedPoints;
  }
  let distanceM = 0;
  return points.map((point, index) => {
    distanceM += getDistanceM(points[index - 1] ?? point, point);
    return {...point, t: (distanceM / UNTIMED_SPEED_MPS) * 1000};
  });
}

/** Derives a missing pressure from smoothed altitude, because the app trusts a barometer to have little noise. */
function convertToSamples(points: TimedMeasurement[]): SensorSample[] {
  let altitudeM = points.find(({altGpsM}) => altGpsM !== null)?.altGpsM ?? 0;
  return points.map((point, index) => {
    const {t, lat, lon, hAccM, altGpsM} = point;
    const intervalMs = Math.abs(t - (points[index - 1]?.t ?? t));
    const fraction = Math.min(1, intervalMs / ALTITUDE_SMOOTHING_MS);
    altitudeM += fraction * ((altGpsM ?? altitudeM) - altitudeM);
    const derivedPressureHPa =
      altGpsM === null ? null : getPressureHPa(altitudeM);
    return {
      fix: {
        t,
        lat,
        lon,
        hAccM,
        speedMps: point.speedMps ?? -1,
        courseDeg: point.courseDeg ?? -1,
        altGpsM: altGpsM ?? 0,
        vAccM: altGpsM === null ? -1 : VERTICAL_ACCURACY_M,
      },
      pressureHPa: point.pressureHPa ?? derivedPressureHPa,
    };
  });
}

async function readGpxSamples(file: File): Promise<SensorSample[]> {
  const pointsByTrack: Measurement[][] = [];
  await readGpxTracks(
    {
      sizeBytes: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    },
    track => {
      pointsByTrack.push(track.segments.flatMap(segment => segment.points));
    },
  );
  return convertToSamples(getTimedPoints(pointsByTrack.flat()));
}

/** Reads a `.csv` file as a sensor log, and any other as GPX. */
export async function readTrackFile(file: File): Promise<Track> {
  const samples = /\.csv$/i.test(file.name)
    ? parseSensorLog(await file.text())
    : await readGpxSamples(file);
  if (samples.length < 2) {
    throw new Error(
      `a track must have at least 2 points, got ${samples.length}`,
    );
  }
  return createTrack(file.name, samples);
}
