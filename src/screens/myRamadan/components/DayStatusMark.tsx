import {Icon} from '../../../components/base/Icon';
import {Flash, Minus} from '../../../constants/icons';
import type {ColorName} from '../../../constants/theme';
import type {DayStatus} from '../../../domain/monthRecord';

const statusIcons = {
  streak: {glyph: Flash, variant: 'Bold'},
  partial: {glyph: Flash, variant: 'Linear'},
  empty: {glyph: Minus, variant: 'Linear'},
} as const;

type DayStatusMarkProps = {status: DayStatus; color: ColorName};

/** Tells the statuses apart without relying on colour. */
export function DayStatusMark({status, color}: DayStatusMarkProps) {
  return (
    status !== 'future' && (
      <Icon {...statusIcons[status]} size={13} color={color} />
    )
  );
}
