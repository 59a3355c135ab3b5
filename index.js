// Defines crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import './global.css';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeDependencies} from './src/platform/native/createNativeDependencies';
import {refillRemindersOnDelivery} from './src/services/reminderScheduler';

const dependencies = createNativeDependencies();

// Android delivers a reminder to a headless task, in which no component is mounted.
refillRemindersOnDelivery(dependencies.pushService);

function NativeApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
