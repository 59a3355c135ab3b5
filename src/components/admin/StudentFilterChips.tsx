import {useTranslation} from 'react-i18next';
import type {School} from '../../services/schools';
import {FilterChip, type FilterProps} from '../fields/FilterChip';
import {listClubOptions, listSchoolOptions} from './studentOptions';

export function SchoolFilterChip({
  schools,
  ...filterProps
}: FilterProps<string> & {schools: readonly School[] | undefined}) {
  const {t} = useTranslation();
  return (
    <FilterChip
      label={t('students.fields.school')}
      allLabel={t('students.filters.allSchools')}
      options={listSchoolOptions(schools)}
      {...filterProps}
    />
  );
}

export function ClubFilterChip(filterProps: FilterProps<number>) {
  const {t} = useTranslation();
  return (
    <FilterChip
      label={t('students.fields.club')}
      allLabel={t('students.filters.allClubs')}
      options={listClubOptions()}
      {...filterProps}
    />
  );
}

export function ClassFilterChip({
  classNames = [],
  ...filterProps
}: FilterProps<string> & {classNames: readonly string[] | undefined}) {
  const {t} = useTranslation();
  return (
    <FilterChip
      label={t('students.fields.className')}
      allLabel={t('students.filters.allClasses')}
      options={classNames.map(name => ({value: name, label: name}))}
      {...filterProps}
    />
  );
}
