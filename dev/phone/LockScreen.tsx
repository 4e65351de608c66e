import {useSyncExternalStore, type ReactElement} from 'react';
import {ActivityPreview} from '../panel/liveActivity/ActivityPreview';
import type {Simulator} from '../simulator/createSimulator';
import {SystemScreen} from './SystemScreen';
import {useClockText} from './useClockText';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

export function LockScreen({simulator}: {simulator: Simulator}): ReactElement {
  const {appStatus, timeMs} = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );
  const clockText = useClockText(simulator);
  const activityContent = simulator.services.liveActivity.getContent();
  const isTerminated = appStatus === 'terminated';

  return (
    <SystemScreen
      caption={
        isTerminated ? 'Rhumb isn’t running' : 'Rhumb is in the background'
      }
      actionLabel={isTerminated ? 'Open Rhumb' : 'Unlock'}
      onAction={() => simulator.setState({appStatus: 'foreground'})}>
      <header>
        <div data-text={dateFormat.format(timeMs)} />
        <div className="lock-screen-time" data-text={clockText} />
      </header>
      {activityContent && (
        <ActivityPreview content={activityContent} timeMs={timeMs} />
      )}
    </SystemScreen>
  );
}
