import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/base/AppText';
import {FastCountdown} from './FastCountdown';

/** The time until iftar or suhoor, or the days until Eid when the school has no prayer times. */
export const DaySubtitle = memo(function DaySubtitleContent({
  daysToEid,
}: {
  daysToEid: number;
}) {
  const {t} = useTranslation();
  return (
    <FastCountdown
      fallback={
        <AppText color="white">
          {t('today.dashboard.daysToEid', {count: daysToEid})}
        </AppText>
      }
    />
  );
});
