import type {ReactElement} from 'react';
import {formatDuration} from '../../../src/domain/format/formatDuration';
import type {SimulatorState, TrackName} from '../../simulator/simulatorState';
import {PanelSection} from '../controls/PanelSection';
import {PanelSegments} from '../controls/PanelSegments';
import {useAsyncAction} from '../useAsyncAction';
import type {SectionProps} from './SectionProps';
import {TrackMap} from './TrackMap';

const BUILT_IN_TRACKS: {value: TrackName; label: string}[] = [
  {value: 'walk', label: 'Walk'},
  {value: 'ride', label: 'Ride'},
  {value: 'drive', label: 'Drive'},
];

const CLOCK_RATES = [1, 5, 10, 30, 60].map(value => ({
  value,
  label: `${value}×`,
}));

function describePlayback(state: SimulatorState, durationMs: number): string {
  const isFile = state.trackName === 'file';
  if (state.isPlaying) {
    return isFile
      ? 'The file plays once. A new trip restarts it.'
      : 'The track loops. Tap Start on the Speed tab to record it.';
  }
  if (isFile && state.trackPositionMs === 0) {
    return 'Ready. Tap Start on the Speed tab to play and record the whole file.';
  }
  if (isFile && state.trackPositionMs === durationMs) {
    return 'The file has ended. Tap Stop on the Speed tab to save a running trip.';
  }
  return 'The track is paused. The phone follows the values below.';
}

export function PlaybackSection({simulator}: SectionProps): ReactElement {
  const {player} = simulator;
  const state = simulator.getState();
  const track = player.getTrack();
  const fileName = player.getFileName();
  const {isPending, errorMessage, runAction} = useAsyncAction();

  function loadSelectedFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (file) {
      runAction(() => player.loadFile(file));
    }
    // Selecting the same file again fires no change event otherwise.
    input.value = '';
  }

  return (
    <PanelSection title="Playback">
      <div className="playback">
        <TrackMap track={track} position={state.readings} />
        <div className="playback-controls">
          <div className="panel-actions">
            <PanelSegments<TrackName>
              label="Track"
              value={state.trackName}
              options={
                fileName === null
                  ? BUILT_IN_TRACKS
                  : [...BUILT_IN_TRACKS, {value: 'file', label: fileName}]
              }
              onChange={player.selectTrack}
            />
            <label className="panel-button">
              {isPending ? 'Reading…' : 'Load GPX or sensor log'}
              <input
                type="file"
                accept=".gpx,.csv"
                disabled={isPending}
                onChange={event => loadSelectedFile(event.target)}
              />
            </label>
          </div>
          <div className="panel-actions">
            <button
              type="button"
              className="panel-button play-button"
              onClick={state.isPlaying ? player.pauseTrack : player.playTrack}>
              {state.isPlaying ? 'Pause track' : 'Play track'}
            </button>
            <input
              type="range"
              aria-label="Track position"
              max={track.durationMs}
              value={state.trackPositionMs}
              onChange={event => player.seekTrack(event.target.valueAsNumber)}
            />
            <span>
              {formatDuration(state.trackPositionMs / 1000)} /{' '}
              {formatDuration(track.durationMs / 1000)}
            </span>
            <PanelSegments
              label="Clock rate"
              value={state.clockRate}
              options={CLOCK_RATES}
              onChange={clockRate => simulator.setState({clockRate})}
            />
          </div>
          <p role="status">{describePlayback(state, track.durationMs)}</p>
          {errorMessage && (
            <p role="alert">That file can’t be played: {errorMessage}</p>
          )}
        </div>
      </div>
    </PanelSection>
  );
}
