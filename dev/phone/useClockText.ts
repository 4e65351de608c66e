import {useSyncExternalStore} from 'react';
import type {StateStore} from '../simulator/createStateStore';

const timeFormat = new Intl.DateTimeFormat('en-GB', {timeStyle: 'short'});

export function useClockText({subscribe, getState}: StateStore): string {
  return useSyncExternalStore(subscribe, () =>
    timeFormat.format(getState().timeMs),
  );
}
