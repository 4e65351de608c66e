import {createRoot} from 'react-dom/client';
import {mountPhone} from './phone/mountPhone';
import './fonts.css';

await mountPhone(createRoot(document.getElementById('root') as HTMLElement));
