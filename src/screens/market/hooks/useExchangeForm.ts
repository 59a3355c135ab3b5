import {useState} from 'react';
import {
  parseExchangeAmount,
  type AmountLimits,
} from '../../../domain/exchangeAmount';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useConfirmQuote, useQuote} from '../../../hooks/useExchanges';
import {hasErrorCode, isRetryableError} from '../../../services/ApiError';

/** The server reports a quote that expired long ago as not found. */
function isExpiredQuoteError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'quote_expired') || hasErrorCode(error, 'not_found')
  );
}

export type ExchangeFormState = ReturnType<typeof useExchangeForm>;

export function useExchangeForm(currentLimits: AmountLimits) {
  const [amountText, setAmountText] = useState('');
  const [submittedLimits, setSubmittedLimits] = useState(currentLimits);
  const confirmation = useConfirmQuote();

  // Until the outcome is known, only the submitted quote may be sent: another could exchange twice.
  const isOutcomeUnknown = isRetryableError(confirmation.error);
  const isLocked = confirmation.isPending || isOutcomeUnknown;
  const limits = isLocked ? submittedLimits : currentLimits;

  const {amount, error: amountError} = parseExchangeAmount(amountText, limits);
  const quotedAmount = useDebouncedValue(amount);
  const quoteQuery = useQuote(quotedAmount);
  const isQuoting =
    amount !== null && (amount !== quotedAmount || quoteQuery.isFetching);
  const currentQuery = amount === null || isQuoting ? undefined : quoteQuery;
  const quote = currentQuery?.isSuccess ? currentQuery.data : undefined;

  const isExpired = isExpiredQuoteError(confirmation.error);
  const pendingAmount = confirmation.isPending
    ? confirmation.variables.clubCoinsIn
    : 0;

  function changeAmount(text: string) {
    confirmation.reset();
    setAmountText(text);
  }

  function confirmExchange() {
    if (!quote) {
      return;
    }
    setSubmittedLimits(limits);
    confirmation.mutate(quote, {
      onError: error => {
        if (isExpiredQuoteError(error)) {
          quoteQuery.refetch();
        }
      },
    });
  }

  return {
    amountText,
    amount,
    amountError,
    limits,
    /** Excludes the coins of a confirmation in flight, so a refusal rolls it back. */
    availableBalance: limits.balance - pendingAmount,
    quote,
    quoteError: currentQuery?.error ?? null,
    expiredQuote: isExpired ? confirmation.variables : undefined,
    refusal: isExpired || isOutcomeUnknown ? null : confirmation.error,
    result: confirmation.data,
    isQuoting,
    isConfirming: confirmation.isPending,
    isOutcomeUnknown,
    isLocked,
    changeAmount,
    confirmExchange,
    retryQuote: quoteQuery.refetch,
  };
}
