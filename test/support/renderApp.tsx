import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, render} from '@testing-library/react-native';
import {App} from '../../App';
import {createSqlJsDatabase} from '../../dev/fakes/createSqlJsDatabase';
import {FakeFileService} from '../../dev/fakes/FakeFileService';
import {FakePushService} from '../../dev/fakes/FakePushService';
import {TypedDateTimePicker} from '../../dev/fakes/TypedDateTimePicker';
import {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import {createSession} from '../../dev/inMemoryApi/profiles';
import type {SqlDatabase} from '../../src/platform/SqlDatabase';
import type {Schemas} from '../../src/services/apiTypes';
import {signOut, startSession} from '../../src/store/accountStore';
import {useSettingsStore} from '../../src/store/settingsStore';

/** 15:00 local time on day 12 of a Ramadan that starts on 2027-02-08. */
const TEST_NOW = new Date(2027, 1, 19, 15);

beforeEach(async () => {
  jest.useFakeTimers({now: TEST_NOW});
  await AsyncStorage.clear();
  signOut();
  useSettingsStore.setState({appearance: 'system', language: 'en'});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

type RenderAppOptions = {
  /** The user whose token is stored. Without one, the app starts as it was left. */
  profile?: Schemas['Profile'];
  api?: InMemoryApi;
  database?: SqlDatabase;
  pushService?: FakePushService;
  fileService?: FakeFileService;
};

/** Launches the app on fakes, with fake timers. To restart, unmount it and pass the result back. */
export async function renderApp({
  profile,
  api = new InMemoryApi(),
  pushService = new FakePushService(),
  fileService = new FakeFileService(),
  ...options
}: RenderAppOptions = {}) {
  const database = options.database ?? (await createSqlJsDatabase());
  if (profile) {
    startSession(createSession(profile));
  }
  render(
    <App
      dependencies={{
        apiBaseUrl: 'http://127.0.0.1',
        apiAdapter: api.adapter,
        database,
        pushService,
        fileService,
        DateTimePicker: TypedDateTimePicker,
      }}
    />,
  );
  await advanceTime(0);
  return {api, database, pushService, fileService};
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setOnline(api: InMemoryApi, isOnline: boolean) {
  api.failure = isOnline ? null : 'offline';
  return act(async () => onlineManager.setOnline(isOnline));
}

export function setForeground(isForeground: boolean) {
  return act(async () => focusManager.setFocused(isForeground));
}
