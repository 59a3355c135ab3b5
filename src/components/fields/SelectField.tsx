import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconGlyph} from '../../constants/icons';
import type {FieldProps} from './FieldFrame';
import {OptionSheet, type SelectProps} from '../sheets/OptionSheet';
import {PickerField} from './PickerField';

type SelectFieldProps<Value> = FieldProps &
  SelectProps<Value> & {placeholder?: string; icon?: IconGlyph};

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selected?.label ?? placeholder ?? t('common.choose')}
        isPlaceholder={!selected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
