import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/base/Banner';
import {Button} from '../../../components/base/Button';
import {Card} from '../../../components/base/Card';
import {IconDisc} from '../../../components/base/IconDisc';
import {ListRow} from '../../../components/lists/ListRow';
import {CalendarAdd, Lock} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatDate} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';
import {StartSeasonSheet} from './StartSeasonSheet';

type NextSeasonCardProps = {
  currentSeason: Schemas['SeasonSummary'];
  nextSeason: Schemas['NextSeason'];
};

export function NextSeasonCard({
  currentSeason,
  nextSeason,
}: NextSeasonCardProps) {
  const {t} = useTranslation();
  return (
    <Card hasVerticalPadding={false}>
      <View className="gap-2 pb-3 pt-1">
        <ListRow
          leading={
            <IconDisc
              icon={CalendarAdd}
              backgroundColor={discColors.lavender}
            />
          }
          title={t('seasons.name', {year: nextSeason.hijriYear})}
          subtitle={t('seasons.expectedOn', {
            date: formatDate(nextSeason.expectedStartDate, 'fullDate'),
          })}
        />
        {currentSeason.status === 'final' ? (
          <StartSeasonButton nextSeason={nextSeason} />
        ) : (
          <Banner
            tone="neutral"
            icon={Lock}
            message={t('seasons.availableFrom', {
              date: formatDate(currentSeason.finalDate, 'fullDate'),
            })}
            detail={t('seasons.availableFromDetail')}
          />
        )}
      </View>
    </Card>
  );
}

function StartSeasonButton({nextSeason}: {nextSeason: Schemas['NextSeason']}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('seasons.start', {year: nextSeason.hijriYear})}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StartSeasonSheet
          nextSeason={nextSeason}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
