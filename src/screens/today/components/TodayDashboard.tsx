import {StudentDashboard} from '../../../components/dashboard/StudentDashboard';
import {countDaysBetween, type LocalDate} from '../../../domain/localDate';
import type {Season} from '../../../domain/studentData';
import {useStreak} from '../../../hooks/useStreak';
import {
  selectCountedLogs,
  selectPendingCoins,
  selectScores,
  selectWallet,
  useStudentStore,
} from '../../../store/studentStore';
import {DaySubtitle} from './DaySubtitle';

type TodayDashboardProps = {season: Season; today: LocalDate};

export function TodayDashboard({season, today}: TodayDashboardProps) {
  const wallet = useStudentStore(selectWallet);
  const pendingCoins = useStudentStore(selectPendingCoins);
  const totalActivities = useStudentStore(
    state => selectCountedLogs(state).length,
  );
  const scores = useStudentStore(selectScores);
  const streak = useStreak();
  return (
    wallet && (
      <StudentDashboard
        season={season}
        today={today}
        subtitle={
          <DaySubtitle
            daysToEid={
              season.dayCount - countDaysBetween(season.startDate, today)
            }
          />
        }
        wallet={wallet}
        pendingCoins={pendingCoins}
        totalActivities={totalActivities}
        streak={streak}
        showsCurrentStreak={false}
        scores={scores}
      />
    )
  );
}
