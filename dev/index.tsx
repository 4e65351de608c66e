import {createRoot} from 'react-dom/client';
import './fonts.css';

const root = createRoot(document.getElementById('root') as HTMLElement);
const phoneSizeQuery = matchMedia('(max-width: 700px)');
phoneSizeQuery.addEventListener('change', () => location.reload());

// A larger window shows the panel, and loads this page again in a phone-sized iframe. The app then
// has a window of its own, so that its dimensions and gestures are correct at any scale.
if (phoneSizeQuery.matches) {
  const {mountPhone} = await import('./phone/mountPhone');
  await mountPhone(root);
} else {
  const {PreviewPage} = await import('./panel/PreviewPage');
  root.render(<PreviewPage />);
}
