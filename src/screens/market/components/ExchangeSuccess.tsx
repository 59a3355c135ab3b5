import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {CoinIcon} from '../../../components/coins/CoinIcon';
import {HeroCard} from '../../../components/base/HeroCard';
import {getClub} from '../../../constants/clubs';
import type {Schemas} from '../../../services/apiTypes';
import {Figure} from './Figure';

type ExchangeSuccessProps = {
  result: Schemas['ExchangeResult'];
  onClose: () => void;
};

export function ExchangeSuccess({
  result: {exchange, wallet},
  onClose,
}: ExchangeSuccessProps) {
  const {t} = useTranslation();
  const {symbol} = getClub(exchange.clubId);
  const summary = t('market.exchanged', {
    amount: exchange.clubCoinsIn,
    symbol,
    rate: exchange.rate,
  });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${exchange.skillCoinsOut} ${summary}`,
    );
  }, [exchange, summary]);
  return (
    <>
      <HeroCard starCount={17} className="items-center gap-1 px-4 py-6">
        <Animated.View entering={ZoomIn}>
          <CoinIcon size={72} />
        </Animated.View>
        <AppText variant="display" color="white" className="mt-2 text-center">
          {t('market.received', {amount: exchange.skillCoinsOut})}
        </AppText>
        <AppText color="heroMuted" className="text-center">
          {summary}
        </AppText>
      </HeroCard>
      <View className="flex-row flex-wrap gap-3 rounded-[20px] bg-inset p-4">
        <Figure
          label={t('market.coinsLeft', {symbol})}
          value={String(wallet.clubCoins)}
        />
        <Figure label={t('market.skillCoinsNow')} value={wallet.skillCoins} />
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
