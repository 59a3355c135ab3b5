import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {IconButton} from '../../components/base/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import {QueryContent} from '../../components/states/QueryContent';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {Add, MagicStar} from '../../constants/icons';
import {useActivityTypes} from '../../hooks/useActivityTypes';
import {useInstitution} from '../../hooks/useInstitution';
import {useToday} from '../../hooks/useToday';
import type {Schemas} from '../../services/apiTypes';
import {ActivityTypeRow} from './components/ActivityTypeRow';
import {NewActivityTypeSheet} from './components/NewActivityTypeSheet';

type ActivityType = Schemas['ActivityType'];

export function ActivityTypesScreen() {
  const {t} = useTranslation();
  const query = useActivityTypes();
  const deviceToday = useToday();
  const today = useInstitution().data?.today ?? deviceToday;
  const [isAdding, setIsAdding] = useState(false);

  function renderRow(activityType: ActivityType) {
    return (
      <ActivityTypeRow
        key={activityType.code}
        activityType={activityType}
        today={today}
      />
    );
  }

  function renderSections(activityTypes: ActivityType[]) {
    const ownTypes = activityTypes.filter(
      type => type.isCustom && !type.retiredFrom,
    );
    const retiredTypes = activityTypes.filter(type => type.retiredFrom);
    return (
      <>
        <SectionHeader title={t('settings.activityTypes.own')} />
        <RowGroup>
          {ownTypes.map(renderRow)}
          {ownTypes.length === 0 && (
            <ListRow
              icon={MagicStar}
              title={t('settings.activityTypes.add')}
              subtitle={t('settings.activityTypes.ownEmpty')}
              onPress={() => setIsAdding(true)}
            />
          )}
        </RowGroup>
        <SectionHeader title={t('settings.activityTypes.standard')} />
        <RowGroup>
          {activityTypes.filter(type => !type.isCustom).map(renderRow)}
        </RowGroup>
        {retiredTypes.length > 0 && (
          <>
            <SectionHeader title={t('settings.activityTypes.retiredSection')} />
            <RowGroup>{retiredTypes.map(renderRow)}</RowGroup>
          </>
        )}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('settings.activityTypes.title')}
        subtitle={t('settings.activityTypes.subtitle')}
        actions={
          <IconButton
            variant="accent"
            icon={Add}
            label={t('settings.activityTypes.add')}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <CachedDataBanner query={query} />
        <QueryContent query={query}>{renderSections}</QueryContent>
      </ScreenScrollView>
      {isAdding && <NewActivityTypeSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
