import assessments from './assessments.json';
import common from './common.json';
import errors from './errors.json';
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
  errors,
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
};
