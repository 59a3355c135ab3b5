import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {addCalendarDays} from '../../domain/localDate';
import {formatDate} from '../../i18n/dates';
import {selectSeason, useStudentStore} from '../../store/studentStore';
import {requestSync} from '../../sync/studentSync';
import {FirstSyncState} from '../../components/states/FirstSyncState';
import {SeasonRecord} from './components/SeasonRecord';

export function MyRamadanScreen() {
  const {t} = useTranslation();
  const season = useStudentStore(selectSeason);
  const subtitle =
    season &&
    t('myRamadan.subtitle', {
      year: season.hijriYear,
      start: formatDate(season.startDate, 'dayMonth'),
      end: formatDate(
        addCalendarDays(season.startDate, season.dayCount - 1),
        'dayMonth',
      ),
    });
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('myRamadan.title')}
        subtitle={subtitle ?? undefined}
      />
      <ScreenScrollView onRefresh={requestSync}>
        {season ? <SeasonRecord season={season} /> : <FirstSyncState />}
      </ScreenScrollView>
    </Screen>
  );
}
