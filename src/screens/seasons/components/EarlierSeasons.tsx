import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {EmptyState} from '../../../components/states/EmptyState';
import {ExportResultsButton} from '../../../components/admin/ExportResultsButton';
import {IconDisc} from '../../../components/base/IconDisc';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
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
