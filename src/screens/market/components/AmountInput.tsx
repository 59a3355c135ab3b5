import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountPanel} from '../../../components/coins/AmountPanel';
import {AppText} from '../../../components/base/AppText';
import {AppTextInput} from '../../../components/fields/AppTextInput';
import {Chip} from '../../../components/base/Chip';
import {listAmountPresets} from '../../../domain/exchangeAmount';
import type {ExchangeFormState} from '../hooks/useExchangeForm';

export function AmountInput({
  clubId,
  form,
}: {
  clubId: number;
  form: ExchangeFormState;
}) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {amountError, limits} = form;
  const errorText =
    amountError && amountError !== 'empty'
      ? t(`market.amountErrors.${amountError}`, limits)
      : '';
  const focusBorder = isFocused ? 'border-focus' : undefined;
  return (
    <View>
      <AmountPanel
        label={t('market.youGive')}
        detail={t('market.balance', {balance: form.availableBalance})}
        clubId={clubId}
        borderClassName={errorText ? 'border-error' : focusBorder}>
        <AppTextInput
          variant="display"
          aria-label={t('market.amountLabel')}
          inputMode="numeric"
          maxLength={9}
          placeholder="0"
          readOnly={form.isLocked}
          value={form.amountText}
          onChangeText={form.changeAmount}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </AmountPanel>
      <AppText
        aria-live="polite"
        variant="caption"
        color="error"
        className="min-h-5 px-4 pt-0.5">
        {errorText}
      </AppText>
      <View className="flex-row flex-wrap gap-1">
        {listAmountPresets(limits).map(({kind, amount, isAllowed}) => (
          <Chip
            key={`${kind}-${amount}`}
            label={
              kind === 'fixed' ? String(amount) : t(`market.presets.${kind}`)
            }
            isSelected={amount === form.amount}
            isDisabled={!isAllowed || form.isLocked}
            onPress={() => form.changeAmount(String(amount))}
            className="grow"
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({input: {flexGrow: 1, width: 96}});
