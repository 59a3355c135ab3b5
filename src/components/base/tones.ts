/** Background and text pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: {background: 'bg-inset', color: 'foreground'},
  accent: {background: 'bg-accentTint', color: 'accentText'},
  info: {background: 'bg-linkTint', color: 'link'},
  warning: {background: 'bg-warningTint', color: 'warning'},
  error: {background: 'bg-errorTint', color: 'error'},
  hero: {background: 'bg-white/15', color: 'white'},
} as const;

export type Tone = keyof typeof tones;
