import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';

type SegmentedControlProps<Value> = {
  options: readonly {value: Value; label: string; isDisabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
  /** The surface behind the control, which its track contrasts with. */
  surface?: 'page' | 'card';
};

/** Segments share the available width, and wrap when large text does not fit. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  surface = 'page',
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      className={clsx(
        'max-w-full flex-row flex-wrap rounded-3xl px-1',
        surface === 'page' ? 'bg-card' : 'bg-inset',
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-w-11 grow py-1',
              option.isDisabled
                ? 'opacity-40 active:opacity-40'
                : 'opacity-100 active:opacity-70',
            )}>
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-full py-1',
                options.length > 3 ? 'px-2' : 'px-3.5',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
