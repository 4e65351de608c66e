import type {Root} from 'react-dom/client';
import {createSimulator} from '../simulator/createSimulator';
import {runClock} from '../simulator/playback/runClock';
import {adaptReactNativeWeb} from './adaptReactNativeWeb';
import {PhoneScreen} from './PhoneScreen';
import {SystemScreen} from './SystemScreen';
import './phone.css';

/** Resolves when a newer browser tab takes over the storage, which supports one writer. */
function waitForStorageTakeover(): Promise<unknown> {
  return Promise.allSettled([
    navigator.locks.request(
      'simulator',
      {steal: true},
      () => new Promise(() => {}),
    ),
  ]);
}

/** Renders the app on the simulator's fake services. */
export async function mountPhone(root: Root): Promise<void> {
  const storageTakeover = waitForStorageTakeover();
  // On the phone the fonts are available before the first layout.
  const [simulator] = await Promise.all([
    createSimulator(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  adaptReactNativeWeb(simulator);
  window.simulator = simulator;
  window.frameElement?.dispatchEvent(new Event('simulatorready'));
  root.render(<PhoneScreen simulator={simulator} />);
  runClock(simulator);

  storageTakeover.then(() => {
    simulator.shutDown();
    root.render(
      <SystemScreen
        caption="The preview is open in another tab"
        actionLabel="Use it here"
        onAction={() => location.reload()}
      />,
    );
  });
}
