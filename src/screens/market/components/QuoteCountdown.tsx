import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/base/Tag';
import {Timer1} from '../../../constants/icons';
import {useClock} from '../../../hooks/useClock';

export function QuoteCountdown({deadline}: {deadline: number}) {
  const {t} = useTranslation();
  const seconds = useClock(now =>
    Math.max(0, Math.ceil((deadline - now.getTime()) / 1000)),
  );
  return seconds > 0 ? (
    <Tag tone="info" icon={Timer1} label={t('market.rateHeld', {seconds})} />
  ) : (
    <Tag tone="warning" icon={Timer1} label={t('market.rateExpired')} />
  );
}
