import {getLanguage} from '../../i18n';
import {HeroFigure} from './HeroFigure';

/** A large number over its label, for a HeroCard. */
export function HeroCount({label, count}: {label: string; count: number}) {
  // Arabic uses the English format, which has Latin digits.
  const locale = getLanguage() === 'id' ? 'id' : 'en';
  return (
    <HeroFigure
      variant="display"
      label={label}
      value={count.toLocaleString(locale)}
    />
  );
}
