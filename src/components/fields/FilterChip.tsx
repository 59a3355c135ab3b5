import {useState} from 'react';
import {Chip} from '../base/Chip';
import {OptionSheet, type Option} from '../sheets/OptionSheet';

/** A null `value` means that the filter is off. */
export type FilterProps<Value> = {
  value: Value | null;
  onChange: (value: Value | null) => void;
};

type FilterChipProps<Value> = FilterProps<Value> & {
  label: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: readonly Option<Value>[];
};

/** A chip that shows its selected option and opens the options in a sheet. */
export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        hasMenu
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}, ${selectedLabel ?? allLabel}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{value: null, label: allLabel}, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
