import type {AppDependencies} from '../AppDependencies';
import {getApiBaseUrl} from './getApiBaseUrl';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {nativeFileService} from './nativeFileService';
import {createNotifeePushService} from './notifeePushService';
import {openSqliteDatabase} from './openSqliteDatabase';

export function createNativeDependencies(): AppDependencies {
  return {
    apiBaseUrl: getApiBaseUrl(),
    database: openSqliteDatabase(),
    pushService: createNotifeePushService(),
    fileService: nativeFileService,
    DateTimePicker: NativeDateTimePicker,
  };
}
