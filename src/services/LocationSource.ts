import type {RawFix} from '../domain/recording/fix';
import type {Unsubscribe} from './Unsubscribe';

interface LocationObserver {
  onFix(rawFix: RawFix): void;
  onPermissionDenied(): void;
}

export interface LocationSource {
  /** Supports one watch at a time. The watch continues in the background until it is ended. */
  watchFixes(observer: LocationObserver): Unsubscribe;
}
