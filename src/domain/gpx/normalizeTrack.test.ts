import fc from 'fast-check';
import {GPX_START_TIME_MS} from '../../../test/gpxBuilders';
import {buildMeasurement} from '../../../test/trackBuilders';
import {filterTrack} from './filterTrack';
import {createGpxSegment, type GpxTrack} from './gpxTrack';
import {normalizeTrack} from './normalizeTrack';

/** A straight kilometer in 101 points, in which any times are removed or replaced at random. */
const tracksWithWrongTimes = fc
  .array(
    fc.tuple(fc.nat(100), fc.option(fc.integer({min: -5000, max: 5000}))),
    {maxLength: 60, size: 'max'},
  )
  .map(entries => {
    const wrongTimesS = new Map(entries);
    const points = Array.from({length: 101}, (_, index) => {
      const wrongTimeS = wrongTimesS.get(index);
      const t =
        wrongTimeS === null
          ? null
          : GPX_START_TIME_MS + (wrongTimeS ?? index * 2) * 1000;
      return {
        ...buildMeasurement({t, northM: index * 10}),
        pathLengthM: index * 10,
      };
    });
    return {header: {}, segments: [createGpxSegment(points)]} as GpxTrack;
  });

test('keeps at least 85% of the distance whatever the times are', async () => {
  await fc.assert(
    fc.asyncProperty(tracksWithWrongTimes, async track => {
      const {statistics} = await filterTrack(
        normalizeTrack(track),
        500,
        async () => {},
      );

      expect(statistics.distanceM).toBeGreaterThan(850);
      expect(statistics.distanceM).toBeLessThan(1000.01);
    }),
    {seed: 1, numRuns: 500},
  );
});
