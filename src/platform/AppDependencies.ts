import type {AxiosAdapter} from 'axios';
import type {DateTimePicker} from './DateTimePicker';
import type {FileService} from './FileService';
import type {PushService} from './PushService';
import type {SqlDatabase} from './SqlDatabase';

/** Everything that an entry point passes to App. */
export type AppDependencies = {
  apiBaseUrl: string;
  /** Defaults to axios's network adapter. */
  apiAdapter?: AxiosAdapter;
  database: SqlDatabase;
  pushService: PushService;
  fileService: FileService;
  DateTimePicker: DateTimePicker;
};
