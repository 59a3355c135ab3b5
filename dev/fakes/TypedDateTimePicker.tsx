import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../src/components/base/Button';
import {Sheet} from '../../src/components/sheets/Sheet';
import {TextField} from '../../src/components/fields/TextField';
import type {DateTimePickerProps} from '../../src/platform/DateTimePicker';

const patterns = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Replaces the system picker with a text field that is labelled with its pattern. */
export function TypedDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const [text, setText] = useState(format(value, patterns[mode]));
  const date = parse(text, patterns[mode], value);
  const isSelectable =
    isValid(date) &&
    date >= (minimumDate ?? date) &&
    date <= (maximumDate ?? date);
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextField label={patterns[mode]} value={text} onChangeText={setText} />
      <Button
        label={t('common.done')}
        isDisabled={!isSelectable}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}
