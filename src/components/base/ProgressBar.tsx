import {View} from 'react-native';

type ProgressBarProps = {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
};

export function ProgressBar({label, value, max}: ProgressBarProps) {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-divider">
      <View className="rounded-full bg-focus" style={{width: `${percent}%`}} />
    </View>
  );
}
