import {listTripIdsWithoutTrack} from '../../database/downsampledTrackRepository';
import {loadDownsampledTrack} from '../../database/loadDownsampledTrack';
import {createSerialQueue} from '../createSerialQueue';
import {launchCompleted} from '../slices/interfaceSlice';
import {tripsChanged} from '../slices/tripsSlice';
import type {StartListening} from '../types';

/** Every `tripsChanged` makes the screens query again, so a long run of builds reports in batches. */
const MIN_REPORT_INTERVAL_MS = 2000;

/** Builds the downsampled track and thumbnail path of every visible trip that lacks them, newest first. */
export function addDownsamplingListeners(startListening: StartListening): void {
  const enqueueTask = createSerialQueue();
  const tracksBuilt = tripsChanged({needsUpload: false});
  let hasUnreportedTracks = false;

  startListening({
    predicate: action =>
      launchCompleted.match(action) ||
      (tripsChanged.match(action) && action !== tracksBuilt),
    effect(_action, {cancelActiveListeners, dispatch, signal, extra}) {
      const {sql, clock, logError} = extra;
      // A run in progress ends after its current trip, so that a new trip does not wait for older ones.
      cancelActiveListeners();

      function reportTracks(): void {
        if (hasUnreportedTracks) {
          hasUnreportedTracks = false;
          dispatch(tracksBuilt);
        }
      }

      return enqueueTask(async () => {
        let reportedAtMs = clock.getTimeMs();
        for (const tripId of await listTripIdsWithoutTrack(sql)) {
          if (signal.aborted) {
            return;
          }
          await loadDownsampledTrack(extra, tripId).catch(error =>
            logError(`downsampling trip ${tripId} failed`, error),
          );
          hasUnreportedTracks = true;
          if (clock.getTimeMs() - reportedAtMs >= MIN_REPORT_INTERVAL_MS) {
            reportedAtMs = clock.getTimeMs();
            reportTracks();
          }
        }
        reportTracks();
      });
    },
  });
}
