import {Pressable} from 'react-native';
import {ArrowDown2, type IconGlyph} from '../../constants/icons';
import {AppText} from '../base/AppText';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Icon} from '../base/Icon';

type PickerFieldProps = FieldProps & {
  text: string;
  isPlaceholder?: boolean;
  icon?: IconGlyph;
  onPress: () => void;
};

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  text,
  isPlaceholder = false,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${frameProps.label}, ${text}`}
      accessibilityHint={frameProps.error ?? frameProps.hint}
      onPress={() => onPress()}
      className="active:opacity-70">
      <FieldFrame {...frameProps}>
        {icon && <Icon glyph={icon} variant="Linear" color="muted" />}
        <AppText
          color={isPlaceholder ? 'muted' : 'foreground'}
          className="flex-1 py-2">
          {text}
        </AppText>
        <Icon glyph={ArrowDown2} variant="Linear" size={18} color="muted" />
      </FieldFrame>
    </Pressable>
  );
}
