import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppearanceRow} from '../../components/lists/AppearanceRow';
import {AppText} from '../../components/base/AppText';
import {Icon} from '../../components/base/Icon';
import {LanguageRow} from '../../components/lists/LanguageRow';
import {ListRow} from '../../components/lists/ListRow';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {Lock, ShieldTick} from '../../constants/icons';
import {FIXED_BAR_FONT_SCALE} from '../../constants/typography';
import {useSession} from '../../hooks/useSession';
import {requestSync} from '../../sync/studentSync';
import {ClubTag} from './components/ClubTag';
import {ProfileHeader} from './components/ProfileHeader';
import {RecordRows} from './components/RecordRows';
import {ReminderRows} from './components/ReminderRows';
import {SignOutRow} from './components/SignOutRow';

export function MeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPassword} = useSession().profile;
  const hasLargeText = useWindowDimensions().fontScale > FIXED_BAR_FONT_SCALE;
  return (
    <Screen>
      <ProfileHeader isCompact={hasLargeText} />
      <ScreenScrollView onRefresh={requestSync}>
        {hasLargeText && <ClubTag />}
        <SectionHeader title={t('reminders.title')} />
        <ReminderRows />
        <SectionHeader title={t('me.myRecord')} />
        <RecordRows />
        <SectionHeader title={t('me.app')} />
        <RowGroup>
          <LanguageRow />
          <AppearanceRow />
          <ListRow
            icon={Lock}
            title={t('me.password.title')}
            value={hasPassword ? undefined : t('me.password.notSet')}
            onPress={() => navigation.navigate('Password')}
          />
          <SignOutRow />
        </RowGroup>
        <View className="flex-row gap-2 px-3">
          <Icon glyph={ShieldTick} size={16} color="muted" />
          <AppText variant="caption" color="muted" className="flex-1">
            {t('me.privacy')}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
