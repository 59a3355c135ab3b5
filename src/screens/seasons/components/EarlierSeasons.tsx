import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ExportResultsButton} from '../../../components/ExportResultsButton';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Cup} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import type {Schemas} from '../../../services/apiTypes';
import {formatSeasonDates} from '../formatSeasonDates';

export function EarlierSeasons({
  seasons,
}: {
  seasons: Schemas['SeasonSummary'][];
}) {
  const {t} = useTranslation();
  if (seasons.length === 0) {
    return (
      <Card hasVerticalPadding={false}>
        <EmptyState
          isCompact
          title={t('seasons.noEarlierTitle')}
          message={t('seasons.noEarlierMessage')}
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {seasons.map(season => (
        <ListRow
          key={season.id}
          leading={<IconDisc icon={Cup} backgroundColor={discColors.cream} />}
          title={t('seasons.name', {year: season.hijriYear})}
          subtitle={formatSeasonDates(season)}
          trailing={<ExportResultsButton season={season} />}
        />
      ))}
    </RowGroup>
  );
}
