import type {LiveActivity} from '../../src/services/LiveActivity';

export type FakeLiveActivity = LiveActivity;

export function createFakeLiveActivity(): FakeLiveActivity {
  return {isAllowed: () => true};
}
