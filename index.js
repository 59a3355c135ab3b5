// Defines crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import './global.css';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {getApiBaseUrl} from './src/platform/native/getApiBaseUrl';
import {NativeDateTimePicker} from './src/platform/native/NativeDateTimePicker';
import {nativeFileService} from './src/platform/native/nativeFileService';
import {createNotifeePushService} from './src/platform/native/notifeePushService';
import {openSqliteDatabase} from './src/platform/native/openSqliteDatabase';
import {refillRemindersOnDelivery} from './src/services/reminderScheduler';

const dependencies = {
  apiBaseUrl: getApiBaseUrl(),
  database: openSqliteDatabase(),
  pushService: createNotifeePushService(),
  fileService: nativeFileService,
  DateTimePicker: NativeDateTimePicker,
};

// Android delivers a reminder to a headless task, in which no component is mounted.
refillRemindersOnDelivery(dependencies.pushService);

function NativeApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
