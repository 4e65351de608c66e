import type {RawFix} from '../../src/domain/recording/fix';
import type {LocationSource} from '../../src/services/LocationSource';
import {createEmitter} from './createEmitter';

export interface FakeLocationSource extends LocationSource {
  /** As on the phone, the fix is lost when nothing is watching. */
  emitFix(rawFix: RawFix): void;
  emitPermissionDenied(): void;
  isWatching(): boolean;
}

export function createFakeLocationSource(): FakeLocationSource {
  const events = createEmitter<RawFix | 'permissionDenied'>(1);
  return {
    watchFixes: observer =>
      events.subscribe(event =>
        event === 'permissionDenied'
          ? observer.onPermissionDenied()
          : observer.onFix(event),
      ),
    emitFix: events.emit,
    emitPermissionDenied: () => events.emit('permissionDenied'),
    isWatching: events.hasListeners,
  };
}
