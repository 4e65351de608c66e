import {createRoot} from 'react-dom/client';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import {App} from '../src/App';
import {createFakeServices} from './fakes/createFakeServices';
import {createSqlJsDriver} from './fakes/createSqlJsDriver';
import {SvgGradient} from './fakes/SvgGradient';
import './fonts.css';
import './preview.css';

const {Database} = await initSqlJs({locateFile: () => sqlWasmUrl});
const services = createFakeServices({
  sql: createSqlJsDriver(new Database()),
  Gradient: SvgGradient,
});
Object.assign(window, {services});

const frame = {x: 0, y: 0, width: innerWidth, height: innerHeight};
const insets =
  innerHeight > 700
    ? {top: 59, bottom: 34, left: 0, right: 0}
    : {top: 20, bottom: 0, left: 0, right: 0};

createRoot(document.getElementById('root') as HTMLElement).render(
  <SafeAreaFrameContext value={frame}>
    <SafeAreaInsetsContext value={insets}>
      <App services={services} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>,
);
