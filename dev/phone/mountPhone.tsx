import type {Root} from 'react-dom/client';
import {TextInput} from 'react-native';
import {createSimulator} from '../simulator/createSimulator';
import {PhoneScreen} from './PhoneScreen';
import './phone.css';

/** Renders the app on the simulator's fake services. */
export async function mountPhone(root: Root): Promise<void> {
  // BottomSheetTextInput calls this on blur, and react-native-web has only its predecessor.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // On the phone the fonts are available before the first layout.
  const [simulator] = await Promise.all([
    createSimulator(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  window.simulator = simulator;
  root.render(<PhoneScreen simulator={simulator} />);
}
