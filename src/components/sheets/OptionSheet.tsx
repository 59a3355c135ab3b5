import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from '../base/Divider';
import {OptionRow} from '../lists/OptionRow';
import {Sheet} from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

/** The props of any control that selects one of `options`. */
export type SelectProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

type OptionSheetProps<Value> = SelectProps<Value> & {
  title: string;
  message?: string;
  onClose: () => void;
};

/** A single choice, which closes the sheet. */
export function OptionSheet<Value>({
  title,
  message,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({value: optionValue, ...rowProps}, index) => (
          <Fragment key={JSON.stringify(optionValue)}>
            {index > 0 && <Divider />}
            <OptionRow
              {...rowProps}
              isSelected={optionValue === value}
              onPress={() => {
                onClose();
                onChange(optionValue);
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
