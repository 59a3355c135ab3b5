import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {Buildings, Calendar, Clock, Coin, Cup} from '../../../constants/icons';
import {getTimeZoneLabel} from '../../../domain/timeZones';
import type {Institution} from '../../../services/institution';
import type {School} from '../../../services/schools';
import {MissingLocationBanner} from './MissingLocationBanner';
import {SeasonCard} from './SeasonCard';

type InstitutionSettingsProps = {
  institution: Institution;
  schools: School[] | undefined;
};

export function InstitutionSettings({
  institution,
  schools,
}: InstitutionSettingsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {season, today, resultsFinal, timeZone} = institution;
  return (
    <>
      <SeasonCard
        season={season}
        today={today}
        tag={resultsFinal ? t('settings.season.final') : undefined}
      />
      <MissingLocationBanner schools={schools} />
      <SectionHeader title={t('settings.sections.ramadan')} />
      <RowGroup>
        <ListRow
          icon={Calendar}
          title={t('settings.dates.title')}
          value={t('settings.dates.dayCount', {dayCount: season.dayCount})}
          onPress={() => navigation.navigate('RamadanDates')}
        />
        <ListRow
          icon={Coin}
          title={t('settings.activityTypes.title')}
          subtitle={t('settings.activityTypes.summary')}
          onPress={() => navigation.navigate('ActivityTypes')}
        />
        <ListRow
          icon={Cup}
          title={t('seasons.title')}
          subtitle={t('seasons.subtitle')}
          onPress={() => navigation.navigate('Seasons')}
        />
      </RowGroup>
      <SectionHeader title={t('settings.sections.institution')} />
      <RowGroup>
        <ListRow
          icon={Buildings}
          title={t('settings.schools.title')}
          value={schools?.length.toString()}
          onPress={() => navigation.navigate('Schools')}
        />
        <ListRow
          icon={Clock}
          title={t('settings.timeZone.title')}
          value={getTimeZoneLabel(timeZone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
      </RowGroup>
    </>
  );
}
