import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {CloudCross, Danger, Timer1} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ExchangeFormState} from '../hooks/useExchangeForm';

/** Says why the exchange has not gone through. */
export function ExchangeNotice({form}: {form: ExchangeFormState}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {quote, expiredQuote} = form;
  if (form.isOutcomeUnknown) {
    return (
      <Banner
        icon={Danger}
        message={t('market.noAnswer')}
        detail={t('market.noAnswerDetail')}
      />
    );
  }
  if (!isOnline) {
    return <Banner icon={CloudCross} message={t('market.needsConnection')} />;
  }
  if (quote && expiredQuote) {
    const detail =
      quote.rate === expiredQuote.rate
        ? t('market.rateUnchanged', {rate: quote.rate})
        : t('market.rateChanged', {
            previousRate: expiredQuote.rate,
            rate: quote.rate,
            previousAmount: expiredQuote.skillCoinsOut,
            amount: quote.skillCoinsOut,
          });
    return (
      <Banner
        icon={Timer1}
        message={t('errors.quote_expired')}
        detail={detail}
      />
    );
  }
  return (
    <ErrorBanner
      error={form.refusal ?? form.quoteError}
      onRetry={form.retryQuote}
    />
  );
}
