import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {countDaysBetween, type LocalDate} from '../../domain/localDate';
import {getRamadanDay, getSeasonPhase} from '../../domain/season';
import type {Season} from '../../domain/studentData';
import {formatDate} from '../../i18n/dates';
import {AppText} from '../base/AppText';

/** Keeps the longest word of the title on one line beside the lantern. */
const MAX_TITLE_FONT_SCALE = 1.3;

export type SeasonHeadlineProps = {
  season: Omit<Season, 'id'>;
  today: LocalDate;
  /** Shown under the day number during Ramadan. */
  subtitle?: ReactNode;
};

/** The countdown, the day number or the Eid greeting, for a HeroCard. */
export function SeasonHeadline({season, today, subtitle}: SeasonHeadlineProps) {
  const {t} = useTranslation();
  const {title, message} = {
    before: {
      title: t('today.dashboard.startsIn', {
        count: countDaysBetween(today, season.startDate),
      }),
      message: t('today.dashboard.startsOn', {
        date: formatDate(season.startDate, 'weekdayDayMonth'),
      }),
    },
    during: {
      title: t('today.dashboard.day', {day: getRamadanDay(season, today)}),
      message: null,
    },
    after: {
      title: t('today.dashboard.eidTitle'),
      message: t('today.dashboard.eidMessage'),
    },
  }[getSeasonPhase(season, today)];
  return (
    <View>
      <AppText variant="caption" color="heroMuted">
        {t('today.dashboard.season', {year: season.hijriYear})}
      </AppText>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        color="white">
        {title}
      </AppText>
      {message ? <AppText color="white">{message}</AppText> : subtitle}
    </View>
  );
}
