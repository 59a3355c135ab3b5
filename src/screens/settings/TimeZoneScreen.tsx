import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/base/Banner';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {CardList} from '../../components/lists/CardList';
import {EmptyState} from '../../components/states/EmptyState';
import {OptionRow} from '../../components/lists/OptionRow';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SearchField} from '../../components/fields/SearchField';
import {Global, Lock} from '../../constants/icons';
import {getSeasonPhase} from '../../domain/season';
import {
  formatUtcOffset,
  getTimeZoneLabel,
  searchTimeZones,
  type TimeZone,
} from '../../domain/timeZones';
import {useInstitution, useTimeZones} from '../../hooks/useInstitution';
import {TimeZoneSheet} from './components/TimeZoneSheet';

function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function TimeZoneScreen() {
  const {t} = useTranslation();
  const institution = useInstitution().data;
  const timeZones = useTimeZones();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const [search, setSearch] = useState('');
  const [candidate, setCandidate] = useState<TimeZone | null>(null);
  const currentName = institution?.timeZone ?? '';
  const isLocked =
    institution &&
    getSeasonPhase(institution.season, institution.today) === 'after';
  const matches = searchTimeZones(timeZones.data ?? [], search, [
    currentName,
    deviceTimeZone,
  ]);

  function renderTimeZone(timeZone: TimeZone) {
    const {name, country, utcOffsetMinutes} = timeZone;
    const details = [
      name === deviceTimeZone && t('settings.timeZone.device'),
      country,
      formatUtcOffset(utcOffsetMinutes),
    ];
    return (
      <OptionRow
        label={getTimeZoneLabel(name)}
        description={details.filter(Boolean).join(' · ')}
        isSelected={name === currentName}
        onPress={() => setCandidate(name === currentName ? null : timeZone)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('settings.timeZone.title')}
        subtitle={t('settings.timeZone.subtitle')}>
        {!isLocked && (
          <SearchField
            placeholder={t('settings.timeZone.search')}
            value={search}
            onChange={setSearch}
          />
        )}
      </ScreenHeader>
      <CardList
        key={search}
        items={
          isLocked ? matches.filter(({name}) => name === currentName) : matches
        }
        getKey={timeZone => timeZone.name}
        renderRow={renderTimeZone}
        header={
          <>
            <CachedDataBanner query={timeZones} />
            {isLocked && (
              <Banner
                tone="info"
                icon={Lock}
                message={t('errors.time_zone_locked')}
              />
            )}
          </>
        }
        placeholder={
          <QueryContent query={timeZones}>
            {() => (
              <EmptyState
                isCompact
                badge={Global}
                title={t('settings.timeZone.noMatchesTitle')}
                message={t('settings.timeZone.noMatchesMessage')}
              />
            )}
          </QueryContent>
        }
        onRefresh={timeZones.refetch}
      />
      {candidate && (
        <TimeZoneSheet
          timeZone={candidate}
          onClose={() => setCandidate(null)}
        />
      )}
    </Screen>
  );
}
