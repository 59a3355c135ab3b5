import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppearanceRow} from '../../components/lists/AppearanceRow';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {LanguageRow} from '../../components/lists/LanguageRow';
import {ListRow} from '../../components/lists/ListRow';
import {QueryContent} from '../../components/states/QueryContent';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {Lock, LogoutCurve} from '../../constants/icons';
import {useInstitution} from '../../hooks/useInstitution';
import {useSchools} from '../../hooks/useSchools';
import {useSession} from '../../hooks/useSession';
import {signOut} from '../../store/accountStore';
import {InstitutionSettings} from './components/InstitutionSettings';
import {SeasonSkeleton} from './components/SeasonCard';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile} = useSession();
  const institutionQuery = useInstitution();
  const schoolsQuery = useSchools();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('common.settings')}
        subtitle={profile.institutionName}
      />
      <ScreenScrollView
        onRefresh={() =>
          Promise.all([institutionQuery.refetch(), schoolsQuery.refetch()])
        }>
        <CachedDataBanner query={institutionQuery} />
        <QueryContent query={institutionQuery} skeleton={<SeasonSkeleton />}>
          {institution => (
            <InstitutionSettings
              institution={institution}
              schools={schoolsQuery.data}
            />
          )}
        </QueryContent>
        <SectionHeader title={t('settings.sections.app')} />
        <RowGroup>
          <LanguageRow />
          <AppearanceRow />
          <ListRow
            icon={Lock}
            title={t('settings.password')}
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            isDestructive
            icon={LogoutCurve}
            title={t('common.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      {isSigningOut && (
        <ConfirmSheet
          isDestructive
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message', {email: profile.email})}
          confirmLabel={t('common.signOut')}
          onConfirm={signOut}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
}
