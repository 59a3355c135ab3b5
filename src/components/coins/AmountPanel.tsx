import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../base/AppText';
import {getClub} from '../../constants/clubs';
import {CoinIcon} from './CoinIcon';

type AmountPanelProps = PropsWithChildren<{
  label: string;
  detail?: string;
  /** Omitted for Skill Coins. */
  clubId?: number;
  borderClassName?: string;
}>;

/** One side of an exchange. `children` show the amount. */
export function AmountPanel({
  label,
  detail,
  clubId,
  borderClassName = 'border-transparent',
  children,
}: AmountPanelProps) {
  const {t} = useTranslation();
  return (
    <View
      className={clsx(
        'rounded-[20px] border bg-inset px-4 pb-2 pt-3',
        borderClassName,
      )}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        {children}
        <View className="flex-row items-center gap-2">
          <CoinIcon clubId={clubId} size={32} />
          <AppText variant="label">
            {clubId ? getClub(clubId).symbol : t('common.skillCoins')}
          </AppText>
        </View>
      </View>
    </View>
  );
}
