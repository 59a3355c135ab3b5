import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {listDayRecords} from '../../../domain/monthRecord';
import {countQuranPages} from '../../../domain/quranProgress';
import {getRamadanDay} from '../../../domain/season';
import {useToday} from '../../../hooks/useToday';
import {
  selectCountedLogs,
  selectSeason,
  useStudentStore,
} from '../../../store/studentStore';
import {formatQuranPages} from '../formatTotals';
import {dayTones} from './dayTones';

/** The month at a glance. A new log re-renders it only when a status or the page count changes. */
export function MyRamadanCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const season = useStudentStore(selectSeason);
  const pages = useStudentStore(state =>
    countQuranPages(selectCountedLogs(state)),
  );
  const statuses = useStudentStore(
    useShallow(state =>
      season
        ? listDayRecords(season, selectCountedLogs(state), today).map(
            day => day.status,
          )
        : [],
    ),
  );
  const currentDay = season && getRamadanDay(season, today);
  const title = t('myRamadan.title');
  const summary = t('myRamadan.quran.summary', {
    pages: formatQuranPages(pages),
  });
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${summary}`}
      onPress={() => navigation.navigate('MyRamadan')}
      className="active:opacity-70">
      <Card className="gap-2">
        <SectionHeader title={title}>
          <AppText variant="caption" color="muted">
            {summary}
          </AppText>
        </SectionHeader>
        <View aria-hidden className="-mx-0.5 flex-row flex-wrap">
          {statuses.map((status, index) => (
            <View key={index} className="w-[10%] p-0.5">
              <View
                className={clsx(
                  'h-7 items-center justify-center rounded-[9px] border-foreground',
                  dayTones[status].background,
                  index + 1 === currentDay ? 'border-2' : 'border-0',
                )}>
                <AppText
                  variant="caption"
                  color={dayTones[status].color}
                  allowFontScaling={false}>
                  {index + 1}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Pressable>
  );
}
