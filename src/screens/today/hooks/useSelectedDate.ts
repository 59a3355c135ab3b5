import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {addCalendarDays, type LocalDate} from '../../../domain/localDate';
import {isLoggableDate, type SeasonDates} from '../../../domain/season';
import {i18n} from '../../../i18n';
import {notifyError} from '../../../services/toast';
import type {StudentTabParams} from '../../../types/navigation';

/**
 * Returns the date that the checklist logs for, which is null when neither
 * today nor yesterday is in the season. The route's `date` parameter selects it once.
 */
export function useSelectedDate(season: SeasonDates, today: LocalDate) {
  const navigation = useNavigation<NavigationProp<StudentTabParams, 'Today'>>();
  const routeDate =
    useRoute<RouteProp<StudentTabParams, 'Today'>>().params?.date;
  // A selection expires at midnight, so that the checklist advances to the new day.
  const [selection, setSelection] = useState({date: today, selectedOn: today});

  useEffect(() => {
    if (routeDate) {
      setSelection({date: routeDate, selectedOn: today});
      navigation.setParams({date: undefined});
      if (!isLoggableDate(season, routeDate, today)) {
        notifyError(i18n.t('today.refusals.invalid_day'));
      }
    }
  }, [navigation, routeDate, season, today]);

  const preferredDate = selection.selectedOn === today ? selection.date : today;
  const selectedDate = [preferredDate, today, addCalendarDays(today, -1)].find(
    date => isLoggableDate(season, date, today),
  );
  return {
    selectedDate: selectedDate ?? null,
    selectDate: (date: LocalDate) => setSelection({date, selectedOn: today}),
  };
}
