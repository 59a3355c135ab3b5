import {clsx} from 'clsx';
import {View, type ViewProps} from 'react-native';
import {shadows} from '../../constants/theme';

type CardProps = ViewProps & {
  /** False when the children are rows that bring their own vertical padding. */
  hasVerticalPadding?: boolean;
};

export function Card({
  hasVerticalPadding = true,
  className,
  ...viewProps
}: CardProps) {
  return (
    <View
      className={clsx(
        'rounded-3xl border border-cardBorder bg-card px-4',
        hasVerticalPadding ? 'py-4' : 'py-1',
        className,
      )}
      style={shadows.card}
      {...viewProps}
    />
  );
}
