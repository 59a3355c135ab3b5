import assessments from './assessments.json';
import common from './common.json';
import leaderboard from './leaderboard.json';
import market from './market.json';
import me from './me.json';
import myRamadan from './myRamadan.json';
import prayerTimes from './prayerTimes.json';
import progress from './progress.json';
import reminders from './reminders.json';
import roster from './roster.json';
import seasons from './seasons.json';
import settings from './settings.json';
import signIn from './signIn.json';
import students from './students.json';
import today from './today.json';

export const ar = {
  assessments,
  common,
  leaderboard,
  market,
  me,
  myRamadan,
  prayerTimes,
  progress,
  reminders,
  roster,
  seasons,
  settings,
  signIn,
  students,
  today,
  errors: {
    ...assessments.errors,
    ...common.errors,
    ...market.errors,
    ...me.errors,
    ...progress.errors,
    ...roster.errors,
    ...seasons.errors,
    ...settings.errors,
    ...signIn.errors,
    ...students.errors,
  },
};
