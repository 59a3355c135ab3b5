import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {
  ClassFilterChip,
  SchoolFilterChip,
} from '../../../components/StudentFilterChips';
import {useSchools} from '../../../hooks/useSchools';
import {useClassNames} from '../../../hooks/useStudents';
import type {ProgressFilters} from '../../../services/progress';

type ProgressFilterChipsProps = {
  filters: ProgressFilters;
  onChange: (filters: ProgressFilters) => void;
};

export function ProgressFilterChips({
  filters,
  onChange,
}: ProgressFilterChipsProps) {
  const {t} = useTranslation();
  const {schoolId = null, className = null} = filters;
  const {data: schools} = useSchools();
  const {data: classNames} = useClassNames({schoolId});
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={schoolId === null && className === null}
        onPress={() => onChange({})}
      />
      <SchoolFilterChip
        schools={schools}
        value={schoolId}
        // Clears the class, which the other school may not have.
        onChange={value => onChange({schoolId: value ?? undefined})}
      />
      <ClassFilterChip
        classNames={classNames}
        value={className}
        onChange={value =>
          onChange({...filters, className: value ?? undefined})
        }
      />
    </ChipRow>
  );
}
