import type {
  PermissionName,
  PermissionState,
} from '../../src/domain/permissionState';
import type {Permissions} from '../../src/services/Permissions';

type PromptAnswer = 'allow' | 'deny';

export interface FakePermissions extends Permissions {
  /** Every call of `requestPermission` and `openSystemSettings`, in order. */
  readonly calls: (PermissionName | 'openSystemSettings')[];
  getState(): PermissionState;
  /** Acts as a change in the system settings: the app sees it at its next check. */
  setState(changes: Partial<PermissionState>): void;
  setPromptAnswer(answer: PromptAnswer): void;
}

function answerPrompt(
  state: PermissionState,
  name: PermissionName,
  isAllowed: boolean,
): Partial<PermissionState> {
  if (name === 'locationWhenInUse' && state.location === 'undetermined') {
    return {location: isAllowed ? 'whenInUse' : 'denied'};
  }
  if (
    name === 'locationAlways' &&
    state.location === 'whenInUse' &&
    isAllowed
  ) {
    return {location: 'always'};
  }
  if (name === 'preciseLocation' && isAllowed) {
    return {isLocationPrecise: true};
  }
  if (name === 'motion' && state.motion === 'undetermined') {
    return {motion: isAllowed ? 'granted' : 'denied'};
  }
  return {};
}

/** Starts with everything granted. */
export function createFakePermissions(): FakePermissions {
  const calls: FakePermissions['calls'] = [];
  let state: PermissionState = {
    location: 'always',
    isLocationPrecise: true,
    motion: 'granted',
  };
  let promptAnswer: PromptAnswer = 'allow';

  return {
    calls,
    checkPermissions: async () => state,
    async requestPermission(name) {
      // iOS offers the upgrade to Always only once.
      const isPromptShown = name !== 'locationAlways' || !calls.includes(name);
      calls.push(name);
      if (isPromptShown) {
        state = {
          ...state,
          ...answerPrompt(state, name, promptAnswer === 'allow'),
        };
      }
    },
    async openSystemSettings() {
      calls.push('openSystemSettings');
    },
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
