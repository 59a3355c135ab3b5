import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountPanel} from '../../../components/coins/AmountPanel';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {Skeleton, SkeletonBlock} from '../../../components/states/Skeleton';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Schemas} from '../../../services/apiTypes';
import type {ExchangeFormState} from '../hooks/useExchangeForm';
import {AmountInput} from './AmountInput';
import {ExchangeNotice} from './ExchangeNotice';
import {QuoteCountdown} from './QuoteCountdown';

type ExchangeFormProps = {coin: Schemas['ClubRate']; form: ExchangeFormState};

export function ExchangeForm({coin, form}: ExchangeFormProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {quote} = form;
  const confirmLabel = t(
    form.expiredQuote ? 'market.confirmAgain' : 'market.confirm',
  );
  return (
    <>
      <AmountInput clubId={coin.clubId} form={form} />
      <AmountPanel label={t('market.youReceive')}>
        {form.isQuoting ? (
          <Skeleton>
            <SkeletonBlock className="h-7 w-28 rounded-full" />
          </Skeleton>
        ) : (
          <AppText
            aria-live="polite"
            variant="display"
            color={quote ? 'foreground' : 'muted'}>
            {quote?.skillCoinsOut ?? '0.0000'}
          </AppText>
        )}
      </AmountPanel>
      <View className="min-h-7 flex-row flex-wrap content-center items-center justify-between gap-2">
        <AppText color="muted">
          {t('market.unitRate', {
            symbol: coin.coinSymbol,
            rate: quote?.rate ?? coin.rate,
          })}
        </AppText>
        {quote && <QuoteCountdown deadline={quote.deadline} />}
      </View>
      <ExchangeNotice form={form} />
      <Button
        label={form.isOutcomeUnknown ? t('common.retry') : confirmLabel}
        isDisabled={!quote || !isOnline}
        isLoading={form.isConfirming}
        onPress={form.confirmExchange}
      />
    </>
  );
}
