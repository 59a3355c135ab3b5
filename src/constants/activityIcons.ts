import {
  Book1,
  CloudSunny,
  Lovely,
  MagicStar,
  MedalStar,
  Moon,
  Sun1,
  SunFog,
  type IconGlyph,
} from './icons';
import {discColors} from './theme';

type ActivityIconStyle = {glyph: IconGlyph; color: string};

const CUSTOM_TYPE_ICON: ActivityIconStyle = {
  glyph: MedalStar,
  color: discColors.peach,
};

const iconsByTypeCode = new Map<string, ActivityIconStyle>([
  ['fajr', {glyph: SunFog, color: discColors.sky}],
  ['dhuhr', {glyph: Sun1, color: discColors.peach}],
  ['asr', {glyph: CloudSunny, color: discColors.cream}],
  ['maghrib', {glyph: SunFog, color: discColors.peach}],
  ['isha', {glyph: Moon, color: discColors.lavender}],
  ['taraweeh', {glyph: Moon, color: discColors.sky}],
  ['quran', {glyph: Book1, color: discColors.lavender}],
  ['fast', {glyph: Sun1, color: discColors.cream}],
  ['charity', {glyph: Lovely, color: discColors.rose}],
  ['dhikr', {glyph: MagicStar, color: discColors.mint}],
]);

export function getActivityIcon(typeCode: string): ActivityIconStyle {
  return iconsByTypeCode.get(typeCode) ?? CUSTOM_TYPE_ICON;
}
