import '../../global.css';
import './preview.css';
import {fromByteArray, toByteArray} from 'base64-js';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {App} from '../../App';
import {createSqlJsDatabase} from '../fakes/createSqlJsDatabase';
import {FakePushService} from '../fakes/FakePushService';
import {TypedDateTimePicker} from '../fakes/TypedDateTimePicker';
import {browserFileService} from './browserFileService';
import {emulateFontScale} from './emulateFontScale';

const DATABASE_STORAGE_KEY = 'qandil.preview.database';

function openPreviewDatabase() {
  const storedDatabase = localStorage.getItem(DATABASE_STORAGE_KEY);
  return createSqlJsDatabase({
    wasmUrl: new URL('sql.js/dist/sql-wasm-browser.wasm', import.meta.url).href,
    storedBytes: storedDatabase ? toByteArray(storedDatabase) : undefined,
    persist: bytes =>
      localStorage.setItem(DATABASE_STORAGE_KEY, fromByteArray(bytes)),
  });
}

async function startPreview() {
  emulateFontScale();

  // The sheet's input calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, {currentlyFocusedInput: () => null});

  const pushService = new FakePushService();
  // Lets a developer or a browser test deny the permission and tap a reminder.
  Object.assign(window, {qandilPreview: {pushService}});

  const dependencies = {
    apiBaseUrl: `${location.origin}/api`,
    database: await openPreviewDatabase(),
    pushService,
    fileService: browserFileService,
    DateTimePicker: TypedDateTimePicker,
  };
  createRoot(document.getElementById('root')!).render(
    <App dependencies={dependencies} />,
  );
}

startPreview();
