import {Global} from '../../constants/icons';
import {useLanguageSelect} from '../../hooks/useLanguageSelect';
import {SelectRow} from './SelectRow';

export function LanguageRow() {
  const languageSelect = useLanguageSelect();
  return <SelectRow icon={Global} {...languageSelect} />;
}
