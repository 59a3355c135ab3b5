import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/base/Chip';
import {ChipRow} from '../../../components/base/ChipRow';
import type {ScoreFilters} from '../../../services/scores';
import {SchoolClassChips} from '../../../components/admin/SchoolClassChips';

type ScoreFilterChipsProps = {
  clubId: number | null;
  filters: ScoreFilters;
  onChange: (filters: ScoreFilters) => void;
};

export function ScoreFilterChips({
  clubId,
  filters,
  onChange,
}: ScoreFilterChipsProps) {
  const {t} = useTranslation();
  const {unscoredOnly} = filters;
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange({})}
      />
      <Chip
        label={t('assessments.grid.notScored')}
        isSelected={unscoredOnly}
        onPress={() =>
          onChange({...filters, unscoredOnly: unscoredOnly ? undefined : true})
        }
      />
      <SchoolClassChips
        clubId={clubId}
        filters={filters}
        onChange={selection => onChange({...selection, unscoredOnly})}
      />
    </ChipRow>
  );
}
