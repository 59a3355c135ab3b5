import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {Calendar} from '../../constants/icons';
import {useDependencies} from '../../hooks/useDependencies';
import {formatDate} from '../../i18n/dates';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

/** Every date is written as `yyyy-MM-dd`. */
type DateFieldProps = FieldProps & {
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
};

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const {DateTimePicker} = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        text={formatDate(value, 'fullDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={parseISO(value)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onConfirm={date => {
            setIsOpen(false);
            onChange(formatISO(date, {representation: 'date'}));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
