import {clubs} from '../../src/constants/clubs';
import {fixedColors, type ColorName} from '../../src/constants/theme';
import {createTheme} from '../../src/hooks/useTheme';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of a `#rrggbb` colour, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const colorPairs: [ColorName, ColorName][] = [
  ['foreground', 'page'],
  ['muted', 'page'],
  ['muted', 'raised'],
  ['muted', 'divider'],
  ['onPrimary', 'primary'],
  ['ink', 'accent'],
  ['accentText', 'accentTint'],
  ['link', 'linkTint'],
  ['warning', 'warningTint'],
  ['error', 'errorTint'],
  ['error', 'card'],
  ['success', 'card'],
  ['heroMuted', 'heroEnd'],
];

describe.each(['light', 'dark'] as const)('%s scheme', scheme => {
  const {colors} = createTheme(scheme, false);

  it.each(colorPairs)(
    'has enough contrast for %s text on %s',
    (text, background) => {
      expect(
        calculateContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

it.each(clubs)(
  'has enough contrast for initials on the $symbol colour',
  ({color}) => {
    expect(
      calculateContrastRatio(fixedColors.ink, color),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
