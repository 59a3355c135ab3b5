import {useTranslation} from 'react-i18next';

import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {LocalDate} from '../../../domain/localDate';
import {getFirstName} from '../../../domain/names';
import {useSession} from '../../../hooks/useSession';
import {formatDate} from '../../../i18n/dates';
import {StreakButton} from './StreakButton';

type TodayHeaderProps = {today: LocalDate; showsStreak: boolean};

export function TodayHeader({today, showsStreak}: TodayHeaderProps) {
  const {t} = useTranslation();
  const {profile} = useSession();
  return (
    <ScreenHeader
      title={t('today.greeting', {name: getFirstName(profile.displayName)})}
      subtitle={formatDate(today, 'weekdayDayMonth')}
      actions={showsStreak && <StreakButton />}
    />
  );
}
