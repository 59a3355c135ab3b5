import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {getClub} from '../../../constants/clubs';
import type {Schemas} from '../../../services/apiTypes';
import {AmountPanel} from '../../../components/coins/AmountPanel';

type ConversionSummaryProps = {
  clubId: number;
  conversion: Schemas['ClubConversion'];
};

export function ConversionSummary({
  clubId,
  conversion,
}: ConversionSummaryProps) {
  const {t} = useTranslation();
  const {clubCoinsIn, rate, skillCoinsOut} = conversion;
  return (
    <>
      <AmountPanel label={t('students.clubChange.balance')} clubId={clubId}>
        <AppText variant="title">{clubCoinsIn}</AppText>
      </AmountPanel>
      <AmountPanel
        label={t('students.clubChange.result')}
        detail={t('students.clubChange.rate', {
          symbol: getClub(clubId).symbol,
          rate,
        })}>
        <AppText variant="title">{skillCoinsOut}</AppText>
      </AmountPanel>
    </>
  );
}
