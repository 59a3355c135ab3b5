import {tones} from '../../../components/base/tones';

/** The background and text colour of each day status. */
export const dayTones = {
  streak: {background: 'bg-accent', color: 'ink'},
  partial: tones.accent,
  empty: {background: 'bg-inset', color: 'muted'},
  future: {background: 'bg-inset', color: 'muted'},
} as const;
