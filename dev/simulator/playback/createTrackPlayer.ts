import {bisector} from 'd3-array';
import type {CancelTimer} from '../../../src/services/Clock';
import type {Services} from '../../../src/services/Services';
import {generateTrack} from '../../sampleData/generateTrack';
import {ROUTES} from '../../sampleData/routes';
import type {SensorFeed} from '../createSensorFeed';
import type {StateStore} from '../createStateStore';
import type {TrackName} from '../simulatorState';
import {readPrivateFile, writePrivateFile} from '../storage/privateFiles';
import {createTrack, type Track, type TrackSample} from './createTrack';
import {readTrackFile} from './readTrackFile';

const TRACK_FILE_NAME = 'track.json';
const MAX_STEP_MS = 1000;

const offsetBisector = bisector((sample: TrackSample) => sample.offsetMs);

/** Plays a track on the fake clock. A built-in track loops; a file plays once. */
export interface TrackPlayer {
  getTrack(): Track;
  /** Returns null until a file has been loaded. */
  getFileName(): string | null;
  /** A built-in track plays at once. A file waits at its first point. */
  selectTrack(trackName: TrackName): void;
  loadFile(file: File): Promise<void>;
  playTrack(): void;
  /** Leaves the phone standing at the current position. */
  pauseTrack(): void;
  seekTrack(positionMs: number): void;
}

export async function createTrackPlayer(
  {clock}: Services,
  {getState, setState}: StateStore,
  sensorFeed: SensorFeed,
): Promise<TrackPlayer> {
  const storedJson = await (await readPrivateFile(TRACK_FILE_NAME)).text();
  let fileTrack: Track | null = storedJson ? JSON.parse(storedJson) : null;
  let track = resolveTrack(getState().trackName);
  let cancelStep: CancelTimer | undefined;

  function resolveTrack(trackName: TrackName): Track {
    return trackName === 'file'
      ? (fileTrack ?? createTrack(trackName, []))
      : createTrack(trackName, generateTrack(ROUTES[trackName]));
  }

  function pauseTrack(): void {
    cancelStep?.();
    setState({isPlaying: false, readings: {speedMps: 0}});
  }

  function playStep(trackPositionMs: number): void {
    cancelStep?.();
    if (!getState().isPlaying) {
      return;
    }
    const {samples} = track;
    const nextIndex = offsetBisector.right(samples, trackPositionMs);
    setState({trackPositionMs});
    samples
      .slice(offsetBisector.left(samples, trackPositionMs), nextIndex)
      .forEach(sensorFeed.emitSample);

    const nextSample = samples[nextIndex];
    if (nextSample) {
      const stepMs = Math.min(
        MAX_STEP_MS,
        nextSample.offsetMs - trackPositionMs,
      );
      cancelStep = clock.setTimer(
        () => playStep(trackPositionMs + stepMs),
        stepMs,
      );
    } else if (getState().trackName === 'file') {
      pauseTrack();
      // Real time keeps the wait for Stop from inflating the trip's total time.
      setState({clockRate: 1});
    } else {
      cancelStep = clock.setTimer(() => playStep(0), MAX_STEP_MS);
    }
  }

  function seekTrack(trackPositionMs: number): void {
    const {samples} = track;
    const sample = samples[offsetBisector.right(samples, trackPositionMs) - 1];
    if (sample) {
      sensorFeed.setReadingsFromSample(sample);
    }
    setState({trackPositionMs, readings: {speedMps: 0}});
    playStep(trackPositionMs);
  }

  function selectTrack(trackName: TrackName): void {
    const isFileInvolved = [trackName, getState().trackName].includes('file');
    track = resolveTrack(trackName);
    setState({trackName, isPlaying: trackName !== 'file'});
    seekTrack(0);
    if (isFileInvolved) {
      // A file has its own weather, or no pressure. A barometer restart makes the app drop its anchor.
      const hasBarometer = track.samples.some(
        sample => sample.pressureHPa !== null,
      );
      setState({sensors: {hasBarometer: false}});
      setState({sensors: {hasBarometer}});
    }
  }

  playStep(getState().trackPositionMs);

  return {
    pauseTrack,
    seekTrack,
    selectTrack,
    getTrack: () => track,
    getFileName: () => fileTrack?.name ?? null,
    async loadFile(file) {
      fileTrack = await readTrackFile(file);
      await writePrivateFile(TRACK_FILE_NAME, JSON.stringify(fileTrack));
      selectTrack('file');
    },
    playTrack() {
      const {trackPositionMs} = getState();
      setState({isPlaying: true});
      playStep(trackPositionMs < track.durationMs ? trackPositionMs : 0);
    },
  };
}
