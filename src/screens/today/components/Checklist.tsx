import {Fragment, useState} from 'react';

import {RowGroup} from '../../../components/lists/RowGroup';
import {isAvailableOn, type ActivityType} from '../../../domain/activityType';
import {
  addCalendarDays,
  toLocalDate,
  type LocalDate,
} from '../../../domain/localDate';
import {mayBelongToLastNight} from '../../../domain/nightPrayer';
import {PRAYERS} from '../../../domain/prayerTimes';
import {isLoggableDate, type SeasonDates} from '../../../domain/season';
import {
  selectActivityTypes,
  useStudentStore,
} from '../../../store/studentStore';
import {logActivity} from '../logActions';
import type {LogSheetComponent, LogTarget, PrayerType} from '../types';
import {ActivityRow} from './ActivityRow';
import {CharitySheet} from './CharitySheet';
import {FastSheet} from './FastSheet';
import {LastNightSheet} from './LastNightSheet';
import {PagesSheet} from './PagesSheet';
import {PrayerCard} from './PrayerCard';

const sheetsByTypeCode = new Map([
  ['fast', FastSheet],
  ['charity', CharitySheet],
]);

/** Returns the sheet that completes a tap, or undefined when the tap alone is the log. */
function getLogSheet(
  season: SeasonDates,
  {activityType, date}: LogTarget,
  now: Date,
): LogSheetComponent | undefined {
  if (
    mayBelongToLastNight(activityType.code, now) &&
    isLoggableDate(season, addCalendarDays(date, -1), toLocalDate(now))
  ) {
    return LastNightSheet;
  }
  return activityType.needsQuantity
    ? PagesSheet
    : sheetsByTypeCode.get(activityType.code);
}

function isPrayerType(activityType: ActivityType): activityType is PrayerType {
  return PRAYERS.some(prayer => prayer === activityType.code);
}

type ChecklistProps = {
  season: SeasonDates;
  date: LocalDate;
  isDisabled: boolean;
};

export function Checklist({season, date, isDisabled}: ChecklistProps) {
  const activityTypes = useStudentStore(selectActivityTypes).filter(
    activityType => isAvailableOn(activityType, date),
  );
  const [openSheet, setOpenSheet] = useState<{
    LogSheet: LogSheetComponent;
    target: LogTarget;
  } | null>(null);

  function startLog(activityType: ActivityType) {
    const target = {activityType, date};
    const LogSheet = getLogSheet(season, target, new Date());
    if (LogSheet) {
      setOpenSheet({LogSheet, target});
    } else {
      logActivity({typeCode: activityType.code, activityDate: date});
    }
  }

  const itemProps = {date, isDisabled, onLog: startLog};
  return (
    <>
      {/* The key keeps a change of date from playing the items' animations. */}
      <Fragment key={date}>
        <PrayerCard
          prayerTypes={activityTypes.filter(isPrayerType)}
          {...itemProps}
        />
        <RowGroup>
          {activityTypes
            .filter(activityType => !isPrayerType(activityType))
            .map(activityType => (
              <ActivityRow
                key={activityType.code}
                activityType={activityType}
                {...itemProps}
              />
            ))}
        </RowGroup>
      </Fragment>
      {openSheet && (
        <openSheet.LogSheet
          {...openSheet.target}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
