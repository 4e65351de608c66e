import {interpolate} from 'react-native-reanimated';
import type {TrackProfile} from '../../../domain/route/trackProfile';

export function getDistanceAtIndexM(
  {indexes, distancesM}: TrackProfile,
  sampleIndex: number,
): number {
  'worklet';
  return interpolate(sampleIndex, indexes, distancesM);
}

/** At the full distance it returns the last sample, also when the trip ends with a standstill. */
export function getIndexAtDistance(
  profile: TrackProfile,
  distanceM: number,
): number {
  'worklet';
  return distanceM >= profile.distanceM
    ? profile.indexes.length - 1
    : interpolate(distanceM, profile.distancesM, profile.indexes, 'clamp');
}
