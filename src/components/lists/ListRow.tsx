import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ArrowRight2, type IconGlyph} from '../../constants/icons';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';
import {IconDisc} from '../base/IconDisc';

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 py-2';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconGlyph;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a button, with a chevron unless it is destructive. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps) {
  const color = isDestructive ? 'error' : 'foreground';
  const content = (
    <>
      {leading ??
        (icon && <IconDisc icon={icon} size={36} iconColor={color} />)}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText
            variant={leading || isDestructive ? 'label' : 'body'}
            color={color}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="muted" className="shrink">
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
      {!isDestructive && (
        <Icon glyph={ArrowRight2} variant="Linear" size={18} color="muted" />
      )}
    </Pressable>
  );
}
