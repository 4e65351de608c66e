import {addMedianSample} from '../recording/medianPeak';
import type {TrackSample} from './downsampledTrack';

interface SpikeFilter {
  addSample(sample: TrackSample): void;
  /** Emits the last sample, which waits for a successor. */
  flushSample(): void;
}

/** Replaces each sample's speed, in place, by the 3-point median that also defines the top speed. */
export function createSpikeFilter(
  topSpeedMps: number,
  onSample: (sample: TrackSample) => void,
): SpikeFilter {
  let previousSpeedMps: number | null = null;
  let pendingSample: TrackSample | null = null;

  /** `nextSpeedMps` is null at the end of a segment. */
  function emitPendingSample(nextSpeedMps: number | null): void {
    if (!pendingSample) {
      return;
    }
    const {speedMps} = pendingSample;
    const {peak: medianMps} = addMedianSample(
      {olderSample: previousSpeedMps, newerSample: nextSpeedMps, peak: null},
      speedMps,
    );
    // The top speed already is a median, of device or window speeds, whose neighbors may differ from these.
    if (speedMps !== topSpeedMps) {
      pendingSample.speedMps = Math.min(medianMps ?? speedMps, topSpeedMps);
    }
    previousSpeedMps = nextSpeedMps === null ? null : speedMps;
    onSample(pendingSample);
  }

  return {
    addSample(sample) {
      emitPendingSample(
        sample.segment === pendingSample?.segment ? sample.speedMps : null,
      );
      pendingSample = sample;
    },
    flushSample: () => emitPendingSample(null),
  };
}
