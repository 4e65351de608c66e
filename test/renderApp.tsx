import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {App} from '../src/App';
import {writeSettings} from '../src/database/settingsRepository';
import type {Settings} from '../src/domain/settings';
import {
  createTestServices,
  waitUntilIdle,
  type TestServices,
} from './launchTestApp';

// Animations and toasts advance only when a test says so.
jest.useFakeTimers();
setUpTests();

// bottom-sheet warns once for each sheet, because Jest has no native views.
const {warn} = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    warn(message, ...details);
  }
};

const FRAME = {x: 0, y: 0, width: 393, height: 852};
const INSETS = {top: 59, bottom: 34, left: 0, right: 0};

interface RenderOptions {
  services?: TestServices;
  settings?: Partial<Settings>;
}

/** Runs `action`, and waits for the store and the screen to follow it. */
export function actAndWait(action: () => unknown): Promise<void> {
  return act(async () => {
    await action();
    await waitUntilIdle();
  });
}

/** Renders the whole app, by default past its first launch. */
export async function renderApp(
  options: RenderOptions = {},
): Promise<TestServices> {
  const services = options.services ?? (await createTestServices());
  await writeSettings(services.keyValueStorage, {
    hasCompletedFirstLaunch: true,
    ...options.settings,
  });
  render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
  await act(waitUntilIdle);
  return services;
}

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await act(waitUntilIdle);
}

/** Jest has no layout engine, so an instrument draws only after this call. */
export function layOutInstrument(): void {
  fireEvent(screen.getByTestId('instrument-frame'), 'layout', {
    nativeEvent: {layout: {width: 353, height: 353}},
  });
}
