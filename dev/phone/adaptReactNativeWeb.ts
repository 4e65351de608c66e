import {Appearance, TextInput} from 'react-native';
import {createEmitter} from '../fakes/createEmitter';
import type {StateStore} from '../simulator/createStateStore';

/**
 * Makes `Appearance` follow the simulator, and notify all its listeners in one call. With one DOM
 * listener each, `useColorScheme` misses a change when a parent's render resubscribes it first.
 */
function connectAppearance({getState, subscribe}: StateStore): void {
  // Cached, because Chromium omits a media query's change event if the query is read before it.
  let browserColorScheme = Appearance.getColorScheme();
  const emitter = createEmitter<Appearance.AppearancePreferences>();

  function getColorScheme(): Appearance.AppearancePreferences['colorScheme'] {
    const {colorScheme} = getState();
    return colorScheme === 'browser'
      ? (browserColorScheme ?? 'light')
      : colorScheme;
  }

  function emitColorScheme(): void {
    emitter.emit({colorScheme: getColorScheme()});
  }

  subscribe(changes => changes.colorScheme && emitColorScheme());
  Appearance.addChangeListener(({colorScheme}) => {
    browserColorScheme = colorScheme;
    emitColorScheme();
  });
  Appearance.addChangeListener = listener => ({
    remove: emitter.subscribe(listener),
  });
  Appearance.getColorScheme = getColorScheme;
}

/** Removes differences between react-native-web and React Native that would affect the app. */
export function adaptReactNativeWeb(store: StateStore): void {
  connectAppearance(store);
  // BottomSheetTextInput calls this on blur, and react-native-web has only its predecessor.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
}
