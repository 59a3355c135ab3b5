import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {ArrowSwapHorizontal} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Schemas} from '../../../services/apiTypes';
import {useOwnCoin} from '../hooks/useOwnCoin';
import {ExchangeSheet} from './ExchangeSheet';

type ExchangeBarProps = {
  coin: Schemas['ClubRate'];
  market: Schemas['MarketRates'];
};

/** The student's balance and the button that opens the Exchange sheet, for a hero card. */
export function ExchangeBar({coin, market}: ExchangeBarProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {balance} = useOwnCoin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View accessible>
        <AppText variant="caption" color="heroMuted">
          {t('market.youHave')}
        </AppText>
        <AppText variant="heading" color="white">
          {t('market.coinAmount', {amount: balance, symbol: coin.coinSymbol})}
        </AppText>
      </View>
      <Button
        variant="accent"
        icon={ArrowSwapHorizontal}
        label={t('market.exchange')}
        isDisabled={!isOnline || market.nextUpdateAt === null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExchangeSheet
          coin={coin}
          limits={{minimum: market.minClubCoinsIn, balance}}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
