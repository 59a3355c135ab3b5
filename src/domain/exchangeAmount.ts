import {parseWholeNumber} from './numberInput';

export type AmountLimits = {minimum: number; balance: number};

export type AmountError =
  'empty' | 'notWholeNumber' | 'belowMinimum' | 'aboveBalance';

export type ParsedAmount =
  {amount: number; error: null} | {amount: null; error: AmountError};

function findRangeError(
  amount: number,
  {minimum, balance}: AmountLimits,
): AmountError | null {
  if (amount < minimum) {
    return 'belowMinimum';
  }
  return amount > balance ? 'aboveBalance' : null;
}

export function parseExchangeAmount(
  text: string,
  limits: AmountLimits,
): ParsedAmount {
  const amount = parseWholeNumber(text);
  if (amount === null) {
    return {amount, error: text.trim() ? 'notWholeNumber' : 'empty'};
  }
  const error = findRangeError(amount, limits);
  return error ? {amount: null, error} : {amount, error};
}

export type AmountPreset = {
  kind: 'fixed' | 'half' | 'all';
  amount: number;
  isAllowed: boolean;
};

export function listAmountPresets(limits: AmountLimits): AmountPreset[] {
  const presets = [
    ['fixed', limits.minimum],
    ['fixed', 50],
    ['fixed', 100],
    ['half', Math.floor(limits.balance / 2)],
    ['all', limits.balance],
  ] as const;
  return presets.map(([kind, amount]) => ({
    kind,
    amount,
    isAllowed: findRangeError(amount, limits) === null,
  }));
}
