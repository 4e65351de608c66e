import {
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import type {PhoneModel} from '../phone/phoneModels';
import type {Simulator} from '../simulator/createSimulator';

const BEZEL_WIDTH = 10;
const VERTICAL_MARGIN = 14;

interface PhoneFrameProps {
  model: PhoneModel;
  /** Called after each load of the iframe. */
  onReady(simulator: Simulator): void;
}

function watchWindowSize(listener: () => void): Unsubscribe {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Shows the app at the model's size in points, scaled down to fit the window's height. */
export function PhoneFrame({model, onReady}: PhoneFrameProps): ReactElement {
  const {width, height, cornerRadius} = model;
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const windowHeight = useSyncExternalStore(
    watchWindowSize,
    () => window.innerHeight,
  );
  const scale = Math.min(
    1,
    (windowHeight - 2 * (BEZEL_WIDTH + VERTICAL_MARGIN)) / height,
  );

  useEffect(() => {
    const iframe = iframeRef.current;
    function reportSimulator(): void {
      if (iframe?.contentWindow) {
        onReady(iframe.contentWindow.simulator);
      }
    }
    iframe?.addEventListener('simulatorready', reportSimulator);
    return () => iframe?.removeEventListener('simulatorready', reportSimulator);
  }, [onReady]);

  return (
    <main
      className="phone-frame"
      style={{
        width: width * scale,
        height: height * scale,
        borderWidth: BEZEL_WIDTH,
        borderRadius: cornerRadius * scale + BEZEL_WIDTH,
      }}>
      <iframe
        ref={iframeRef}
        title="Rhumb"
        src="?phone"
        style={{width, height, transform: `scale(${scale})`}}
      />
    </main>
  );
}
