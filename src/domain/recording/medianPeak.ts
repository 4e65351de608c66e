/** Tracks the highest 3-point median of a series. */
export interface MedianPeak {
  olderSample: number | null;
  newerSample: number | null;
  /** Null until three consecutive samples have arrived. */
  peak: number | null;
}

export const EMPTY_MEDIAN_PEAK: MedianPeak = {
  olderSample: null,
  newerSample: null,
  peak: null,
};

export function addMedianSample(
  {olderSample, newerSample, peak}: MedianPeak,
  sample: number,
): MedianPeak {
  if (olderSample === null || newerSample === null) {
    return {olderSample: newerSample, newerSample: sample, peak};
  }
  const lowerSample = Math.min(olderSample, newerSample);
  const upperSample = Math.max(olderSample, newerSample);
  const median = Math.max(lowerSample, Math.min(upperSample, sample));
  return {
    olderSample: newerSample,
    newerSample: sample,
    peak: Math.max(peak ?? median, median),
  };
}

/** Keeps the peak, and prevents a median that spans a pause. */
export function restartMedianSeries({peak}: MedianPeak): MedianPeak {
  return {...EMPTY_MEDIAN_PEAK, peak};
}
