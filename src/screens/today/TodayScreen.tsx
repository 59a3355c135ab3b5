import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {getSeasonPhase} from '../../domain/season';
import {useToday} from '../../hooks/useToday';
import {selectSeason, useStudentStore} from '../../store/studentStore';
import {requestSync} from '../../sync/studentSync';
import {MyRamadanCard} from '../myRamadan/components/MyRamadanCard';
import {ActivitySection} from './components/ActivitySection';
import {EidSummary} from './components/EidSummary';
import {FirstSyncState} from '../../components/states/FirstSyncState';
import {RejectionsBanner} from './components/RejectionsBanner';
import {SyncBanner} from './components/SyncBanner';
import {TodayDashboard} from './components/TodayDashboard';
import {TodayHeader} from './components/TodayHeader';
import {WrongClockBanner} from './components/WrongClockBanner';

export function TodayScreen() {
  const season = useStudentStore(selectSeason);
  const today = useToday();
  const phase = season && getSeasonPhase(season, today);
  return (
    <Screen>
      <TodayHeader
        today={today}
        showsStreak={phase === 'during' || phase === 'after'}
      />
      {season && <SyncBanner />}
      <ScreenScrollView onRefresh={requestSync}>
        {season ? (
          <>
            <WrongClockBanner />
            <RejectionsBanner />
            <TodayDashboard season={season} today={today} />
            {phase === 'after' && <EidSummary season={season} today={today} />}
            <ActivitySection season={season} today={today} />
            {phase !== 'before' && <MyRamadanCard />}
          </>
        ) : (
          <FirstSyncState />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
