import {useState} from 'react';
import type {IconGlyph} from '../../constants/icons';
import {ListRow} from './ListRow';
import {OptionSheet, type SelectProps} from '../sheets/OptionSheet';

type SelectRowProps<Value> = SelectProps<Value> & {
  title: string;
  icon: IconGlyph;
};

/** A row that shows the selected option, and opens the options in a sheet. */
export function SelectRow<Value>({
  title,
  icon,
  ...selectProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = selectProps.options.find(
    option => option.value === selectProps.value,
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...selectProps}
          title={title}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
