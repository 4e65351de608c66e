import {randomLcg, randomNormal} from 'd3-random';
import type {TimedMeasurement} from '../../src/domain/recording/recording';
import {getDestination} from './geometry';

interface RandomRideOptions {
  pointCount: number;
  startTimeMs?: number;
  seed?: number;
}

/** Generates a winding ride over hills at 1 Hz. The same `seed` gives the same ride. */
export function generateRandomRide({
  pointCount,
  startTimeMs = Date.UTC(2026, 5, 1, 8),
  seed = 1,
}: RandomRideOptions): TimedMeasurement[] {
  const drawNoise = randomNormal.source(randomLcg(seed))();
  let position = {lat: 47.14, lon: 9.52};
  let speedMps = 6;
  let courseDeg = 0;

  return Array.from({length: pointCount}, (_, index) => {
    speedMps = Math.max(
      0,
      speedMps + 0.01 * (6 - speedMps) + 0.35 * drawNoise(),
    );
    courseDeg = (courseDeg + 4 * drawNoise() + 360) % 360;
    position = getDestination(position, speedMps, courseDeg);
    const altFusedM =
      520 + 60 * Math.sin(index / 400 + seed) + 0.2 * drawNoise();
    return {
      t: startTimeMs + index * 1000,
      ...position,
      hAccM: 4 + Math.abs(drawNoise()),
      speedMps,
      courseDeg,
      altGpsM: altFusedM + 3 * drawNoise(),
      altFusedM,
      pressureHPa: 1011 - altFusedM * 0.113,
    };
  });
}
