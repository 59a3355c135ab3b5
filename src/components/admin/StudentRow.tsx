import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {ArrowRight2} from '../../constants/icons';
import {AppText} from '../base/AppText';
import {Avatar} from '../base/Avatar';
import {Icon} from '../base/Icon';
import {Tag} from '../base/Tag';

/** From this text size on, the name needs the full width of the row. */
const LARGE_FONT_SCALE = 1.5;

type StudentRowProps = {
  student: {displayName: string; clubId: number | null; active?: boolean};
  /** Parts of the subtitle. Null parts are left out. */
  details: (string | null)[];
  onPress: () => void;
};

/** A row of a long list of students. Unlike ListRow, it keeps its subtitle to one line. */
export function StudentRow({student, details, onPress}: StudentRowProps) {
  const {t} = useTranslation();
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const {displayName, clubId, active = true} = student;
  const status = active ? null : t('students.deactivated');
  return (
    <Pressable
      role="button"
      aria-label={[displayName, ...details, status].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className="min-h-[60px] flex-row items-center gap-3 py-2 active:opacity-60">
      {!isLargeText && (
        <Avatar name={displayName} clubId={active ? clubId : null} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className={isLargeText ? 'w-full' : 'grow basis-32'}>
          <AppText variant="label">{displayName}</AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {status && <Tag label={status} />}
      </View>
      <Icon glyph={ArrowRight2} variant="Linear" size={18} color="muted" />
    </Pressable>
  );
}
