import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/base/Chip';
import {ChipRow} from '../../../components/base/ChipRow';
import {FilterChip} from '../../../components/fields/FilterChip';
import {
  ClassFilterChip,
  ClubFilterChip,
  SchoolFilterChip,
} from '../../../components/admin/StudentFilterChips';
import {useClassNames} from '../../../hooks/useStudents';
import type {School} from '../../../services/schools';

type StudentFilters = {
  schoolId: string | null;
  clubId: number | null;
  className: string | null;
  active: boolean | null;
};

export const NO_FILTERS: StudentFilters = {
  schoolId: null,
  clubId: null,
  className: null,
  active: null,
};

export function hasFilter(filters: StudentFilters): boolean {
  return Object.values(filters).some(value => value !== null);
}

type StudentFilterRowProps = {
  schools: School[] | undefined;
  filters: StudentFilters;
  onChange: (filters: StudentFilters) => void;
};

export function StudentFilterRow({
  schools,
  filters,
  onChange,
}: StudentFilterRowProps) {
  const {t} = useTranslation();
  const classNames = useClassNames({schoolId: filters.schoolId});
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!hasFilter(filters)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <SchoolFilterChip
        schools={schools}
        value={filters.schoolId}
        onChange={schoolId => onChange({...filters, schoolId, className: null})}
      />
      <ClubFilterChip
        value={filters.clubId}
        onChange={clubId => onChange({...filters, clubId})}
      />
      <ClassFilterChip
        classNames={classNames.data}
        value={filters.className}
        onChange={className => onChange({...filters, className})}
      />
      <FilterChip
        label={t('students.filters.status')}
        allLabel={t('students.filters.allStatuses')}
        options={[
          {value: true, label: t('students.fields.active')},
          {value: false, label: t('students.deactivated')},
        ]}
        value={filters.active}
        onChange={active => onChange({...filters, active})}
      />
    </ChipRow>
  );
}
