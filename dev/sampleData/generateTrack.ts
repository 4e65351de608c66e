import {cumsum, pairs} from 'd3-array';
import {randomLcg, randomNormal} from 'd3-random';
import {scaleLinear} from 'd3-scale';
import {getDistanceM, type Coordinates} from '../../src/domain/coordinates';
import type {SensorSample} from '../sensorLog/parseSensorLog';
import {getPressureHPa, VERTICAL_ACCURACY_M} from '../simulator/readings';
import {getBearingDeg} from './geometry';
import type {Route, Waypoint} from './routes';

const STOP_DURATION_S = 35;
const LOOKAHEAD_S = 6;

interface Path {
  lengthM: number;
  getPosition(distanceM: number): Coordinates & {altitudeM: number};
}

function interpolateWaypoint(
  from: Waypoint,
  to: Waypoint,
  fraction: number,
): Waypoint {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** Inserts a waypoint beside the middle of each leg. */
function addBends(waypoints: Waypoint[], drawNoise: () => number): Waypoint[] {
  const legs = pairs(waypoints).flatMap(([from, to]): Waypoint[] => {
    const [lat, lon, altitudeM] = interpolateWaypoint(from, to, 0.5);
    const offset = 0.07 * drawNoise();
    const bendLat = lat + offset * (to[1] - from[1]);
    const bendLon = lon - offset * (to[0] - from[0]);
    return [[bendLat, bendLon, altitudeM], to];
  });
  return [...waypoints.slice(0, 1), ...legs];
}

/** Applies one pass of Chaikin's algorithm, keeping both ends. */
function roundCorners(waypoints: Waypoint[]): Waypoint[] {
  const corners = pairs(waypoints).flatMap(([from, to]) => [
    interpolateWaypoint(from, to, 0.25),
    interpolateWaypoint(from, to, 0.75),
  ]);
  return [...waypoints.slice(0, 1), ...corners, ...waypoints.slice(-1)];
}

function createPath(waypoints: Waypoint[]): Path {
  const positions = waypoints.map(([lat, lon, altitudeM]) => ({
    lat,
    lon,
    altitudeM,
  }));
  const distancesM = [0, ...cumsum(pairs(positions, getDistanceM))];
  const scale = scaleLinear(distancesM, positions);
  return {
    lengthM: distancesM.at(-1) ?? 0,
    // The scale reuses its result object.
    getPosition: distanceM => ({...scale(distanceM)}),
  };
}

/** Returns the cruise speed, adjusted for the slope and the turn ahead. */
function getTargetSpeedMps(
  route: Route,
  {getPosition}: Path,
  distanceM: number,
): number {
  const lookaheadM = route.cruiseSpeedMps * LOOKAHEAD_S;
  const current = getPosition(distanceM);
  const near = getPosition(distanceM + lookaheadM);
  const far = getPosition(distanceM + 2 * lookaheadM);
  const slope = (near.altitudeM - current.altitudeM) / lookaheadM;
  const turnDeg = getBearingDeg(near, far) - getBearingDeg(current, near);
  const turnFactor = 1 - 0.8 * Math.abs(Math.sin((turnDeg * Math.PI) / 360));
  const slopeFactor = 1 - 0.75 * Math.tanh(route.slopeSensitivity * slope);
  return route.cruiseSpeedMps * turnFactor * slopeFactor;
}

/** Generates 1 Hz samples along `route`, from time 0. The same `seed` gives the same track. */
export function generateTrack(route: Route, seed = 1): SensorSample[] {
  const drawNoise = randomNormal.source(randomLcg(seed))();
  const path = createPath(
    roundCorners(roundCorners(addBends(route.waypoints, drawNoise))),
  );
  const stopsM = route.stopFractions.map(fraction => fraction * path.lengthM);
  const samples: SensorSample[] = [];
  let speedMps = route.cruiseSpeedMps / 2;
  let speedVariation = 0;
  let stopEndS = 0;

  for (let distanceM = 0; distanceM < path.lengthM; distanceM += speedMps) {
    const timeS = samples.length;
    if (distanceM >= (stopsM[0] ?? Infinity)) {
      stopsM.shift();
      stopEndS = timeS + STOP_DURATION_S;
    }
    speedVariation = 0.98 * speedVariation + 0.02 * drawNoise();
    const targetSpeedMps =
      timeS < stopEndS
        ? 0
        : getTargetSpeedMps(route, path, distanceM) * (1 + speedVariation);
    speedMps += 0.2 * (targetSpeedMps - speedMps);

    const {altitudeM, ...position} = path.getPosition(distanceM);
    samples.push({
      fix: {
        ...position,
        t: timeS * 1000,
        hAccM: 4 + Math.abs(drawNoise()),
        speedMps,
        courseDeg: getBearingDeg(position, path.getPosition(distanceM + 20)),
        altGpsM: altitudeM + 0.5 * drawNoise(),
        vAccM: VERTICAL_ACCURACY_M,
      },
      pressureHPa: getPressureHPa(altitudeM),
    });
  }
  return samples;
}
