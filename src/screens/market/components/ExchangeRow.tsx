import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CoinIcon} from '../../../components/coins/CoinIcon';
import {Tag} from '../../../components/base/Tag';
import {getClub} from '../../../constants/clubs';
import {formatDate} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-2';

export function ExchangeRow({exchange}: {exchange: Schemas['Exchange']}) {
  const {t} = useTranslation();
  const {symbol} = getClub(exchange.clubId);
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <CoinIcon clubId={exchange.clubId} />
      <View className="flex-1 gap-0.5">
        <View className={LINE_CLASSES}>
          <AppText variant="label">
            {t('market.coinAmount', {amount: exchange.clubCoinsIn, symbol})}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            <AppText variant="label" color="success">
              {t('market.received', {amount: exchange.skillCoinsOut})}
            </AppText>
            <CoinIcon size={20} />
          </View>
        </View>
        <View className={LINE_CLASSES}>
          <AppText variant="caption" color="muted">
            {formatDate(exchange.at, 'dayMonthTime')}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('market.atRate', {rate: exchange.rate})}
          </AppText>
        </View>
        {exchange.kind === 'club_change' && (
          <Tag
            tone="info"
            label={t('market.clubChange')}
            className="mt-1 self-start"
          />
        )}
      </View>
    </View>
  );
}
