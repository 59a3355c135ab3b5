import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {Sheet} from '../../../components/sheets/Sheet';
import type {AmountLimits} from '../../../domain/exchangeAmount';
import type {Schemas} from '../../../services/apiTypes';
import {useExchangeForm} from '../hooks/useExchangeForm';
import {ExchangeForm} from './ExchangeForm';
import {ExchangeSuccess} from './ExchangeSuccess';

type ExchangeSheetProps = {
  coin: Schemas['ClubRate'];
  limits: AmountLimits;
  onClose: () => void;
};

export function ExchangeSheet({coin, limits, onClose}: ExchangeSheetProps) {
  const {t} = useTranslation();
  const form = useExchangeForm(limits);

  function renderContent() {
    if (form.result) {
      return <ExchangeSuccess result={form.result} onClose={onClose} />;
    }
    if (limits.balance < limits.minimum && form.amountText === '') {
      const values = {minimum: limits.minimum, symbol: coin.coinSymbol};
      return (
        <EmptyState
          isCompact
          title={t('market.tooFewCoinsTitle', values)}
          message={t('market.tooFewCoinsMessage')}>
          <Button label={t('common.close')} onPress={onClose} />
        </EmptyState>
      );
    }
    return <ExchangeForm coin={coin} form={form} />;
  }

  return (
    <Sheet
      title={t(form.result ? 'market.exchangeComplete' : 'market.exchange')}
      isDismissible={!form.isConfirming}
      onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
