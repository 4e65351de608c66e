import {useEffect} from 'react';
import {
  convertTrueBearing,
  resolveHeading,
  type Heading,
} from '../domain/heading';
import type {HeadingSample} from '../domain/sensorSamples';
import {useAppSelector} from '../redux/hooks';
import {
  selectAllowedNorthRef,
  selectCourseToStart,
} from '../redux/selectors/compassSelectors';
import {useIsScreenVisible} from './useIsScreenVisible';
import {
  useSampleSelector,
  useSampleStore,
  type SampleStore,
} from './useSampleStore';
import {useServices} from './useServices';

export type HeadingStore = SampleStore<HeadingSample>;

/** Runs the magnetometer while Compass is visible. */
export function useHeading(): HeadingStore {
  const {sensorSource} = useServices();
  const isVisible = useIsScreenVisible('Compass');
  const headingStore = useSampleStore<HeadingSample>();

  useEffect(() => {
    if (!isVisible) {
      headingStore.setSample(null);
      return undefined;
    }
    return sensorSource.watchHeading(headingStore.setSample);
  }, [headingStore, isVisible, sensorSource]);

  return headingStore;
}

/** Selects from the heading under the north reference that applies. Returns null without a heading. */
export function useHeadingSelector<Value extends string | number | null>(
  headingStore: HeadingStore,
  select: (heading: Heading) => Value,
): Value | null {
  const northRef = useAppSelector(selectAllowedNorthRef);
  return useSampleSelector(headingStore, sample =>
    select(resolveHeading(sample, northRef)),
  );
}

/** Returns the dial's bearing of the recorded trip's start, or null when it is unknown. */
export function useStartBearingDeg(headingStore: HeadingStore): number | null {
  const trueBearingDeg = useAppSelector(
    state => selectCourseToStart(state)?.trueBearingDeg ?? null,
  );
  return useHeadingSelector(headingStore, heading =>
    trueBearingDeg === null
      ? null
      : convertTrueBearing(trueBearingDeg, heading),
  );
}
