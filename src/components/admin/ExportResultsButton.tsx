import {useTranslation} from 'react-i18next';
import {Export} from '../../constants/icons';
import {useExportResults, type ExportableSeason} from '../../hooks/useSeasons';
import {IconButton} from '../base/IconButton';

/** Shares the results workbook of `season`. Disabled until `season` is known. */
export function ExportResultsButton({season}: {season?: ExportableSeason}) {
  const {t} = useTranslation();
  const exportResults = useExportResults();
  return (
    <IconButton
      icon={Export}
      label={
        season
          ? t('seasons.exportYear', {year: season.hijriYear})
          : t('seasons.export')
      }
      isDisabled={!season}
      isLoading={exportResults.isPending}
      onPress={() => season && exportResults.mutate(season)}
    />
  );
}
