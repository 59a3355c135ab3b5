import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {IconButton} from '../../components/base/IconButton';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SkeletonRows} from '../../components/states/Skeleton';
import {Add} from '../../constants/icons';
import {useSchools} from '../../hooks/useSchools';
import {useSession} from '../../hooks/useSession';
import {MissingLocationBanner} from './components/MissingLocationBanner';
import {SchoolCard} from './components/SchoolCard';
import {SchoolSheet} from './components/SchoolSheet';

export function SchoolsScreen() {
  const {t} = useTranslation();
  const {profile} = useSession();
  const query = useSchools();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('settings.schools.title')}
        subtitle={profile.institutionName}
        actions={
          <IconButton
            variant="accent"
            icon={Add}
            label={t('settings.schools.add')}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <CachedDataBanner query={query} />
        <MissingLocationBanner schools={query.data} />
        <QueryContent
          query={query}
          skeleton={
            <>
              <SkeletonRows rowCount={2} />
              <SkeletonRows rowCount={2} />
            </>
          }>
          {schools =>
            schools.map(school => (
              <SchoolCard
                key={school.id}
                school={school}
                isOnlySchool={schools.length === 1}
              />
            ))
          }
        </QueryContent>
      </ScreenScrollView>
      {isAdding && <SchoolSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
