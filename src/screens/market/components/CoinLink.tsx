import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {getRateChange} from '../../../domain/rates';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';

type CoinLinkProps = PropsWithChildren<{
  coin: Schemas['ClubRate'];
  className: string;
}>;

/** Opens the coin's detail screen. */
export function CoinLink({coin, className, children}: CoinLinkProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {trend, percent} = getRateChange(coin.ticks);
  const labelParts = [
    coin.coinSymbol,
    getClubName(coin.clubId),
    coin.rate,
    t(`market.trend.${trend}`, {percent}),
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('CoinDetail', {clubId: coin.clubId})}
      className={clsx('active:opacity-70', className)}>
      {children}
    </Pressable>
  );
}
