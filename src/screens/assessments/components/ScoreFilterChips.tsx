import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {ClassFilterChip} from '../../../components/StudentFilterChips';
import {useClassNames} from '../../../hooks/useStudents';
import type {ScoreFilters} from '../../../services/scores';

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
  const {data: classNames} = useClassNames({clubId});
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!filters.unscoredOnly && !filters.className}
        onPress={() => onChange({})}
      />
      <Chip
        label={t('assessments.grid.notScored')}
        isSelected={filters.unscoredOnly}
        onPress={() =>
          onChange({
            ...filters,
            unscoredOnly: filters.unscoredOnly ? undefined : true,
          })
        }
      />
      <ClassFilterChip
        classNames={classNames}
        value={filters.className ?? null}
        onChange={className =>
          onChange({...filters, className: className ?? undefined})
        }
      />
    </ChipRow>
  );
}
