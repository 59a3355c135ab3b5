import type {ComponentType} from 'react';

import type {ActivityType} from '../../domain/activityType';
import type {LocalDate} from '../../domain/localDate';
import type {Prayer} from '../../domain/prayerTimes';

export type PrayerType = ActivityType & {code: Prayer};

export type LogTarget = {activityType: ActivityType; date: LocalDate};

export type ChecklistItemProps = LogTarget & {
  isDisabled: boolean;
  onLog: (activityType: ActivityType) => void;
};

export type LogSheetProps = LogTarget & {onClose: () => void};

export type LogSheetComponent = ComponentType<LogSheetProps>;
