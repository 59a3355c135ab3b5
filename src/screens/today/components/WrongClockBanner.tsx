import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/base/Banner';
import {Clock} from '../../../constants/icons';
import {getCorrectedDate} from '../../../domain/deviceClock';
import {useClock} from '../../../hooks/useClock';
import {formatDate} from '../../../i18n/dates';
import {useStudentStore} from '../../../store/studentStore';

export function WrongClockBanner() {
  const {t} = useTranslation();
  const clockOffsetMs = useStudentStore(state => state.clockOffsetMs);
  const correctedDate = useClock(now => getCorrectedDate(now, clockOffsetMs));
  if (correctedDate === null) {
    return null;
  }
  return (
    <Banner
      icon={Clock}
      message={t('today.wrongClock.title')}
      detail={t('today.wrongClock.message', {
        date: formatDate(correctedDate, 'fullDate'),
      })}
    />
  );
}
