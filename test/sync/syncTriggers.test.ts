import {focusManager, onlineManager} from '@tanstack/react-query';
import {createStore} from 'zustand';

import {INITIAL_STUDENT_STATE} from '../../src/store/studentStore';
import {startSyncTriggers} from '../../src/sync/syncTriggers';

const FIVE_MINUTES_MS = 300_000;
const store = createStore(() => INITIAL_STUDENT_STATE);
const requestSync = jest.fn();
let stopTriggers: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  requestSync.mockClear();
  stopTriggers = startSyncTriggers(store, requestSync);
});

afterEach(() => stopTriggers());

test('syncs on launch', () => {
  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('syncs on reconnect', () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(requestSync).toHaveBeenCalledTimes(2);
});

test('syncs on return to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(requestSync).toHaveBeenCalledTimes(2);
});

test('syncs every five minutes', () => {
  jest.advanceTimersByTime(2 * FIVE_MINUTES_MS);

  expect(requestSync).toHaveBeenCalledTimes(3);
});

test('retries a failed sync within 10 seconds', () => {
  store.setState({syncError: new Error('timeout')});
  jest.advanceTimersByTime(10_000);

  expect(requestSync).toHaveBeenCalledTimes(2);
});

test('does not retry while offline', () => {
  onlineManager.setOnline(false);
  store.setState({syncError: new Error('offline')});
  jest.advanceTimersByTime(FIVE_MINUTES_MS - 1);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('no trigger fires after the stop', () => {
  store.setState({syncError: new Error('timeout')});

  stopTriggers();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  jest.advanceTimersByTime(FIVE_MINUTES_MS);

  expect(requestSync).toHaveBeenCalledTimes(1);
});
