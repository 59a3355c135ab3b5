import {useTranslation} from 'react-i18next';
import {getClub} from '../../constants/clubs';
import {Buildings, People} from '../../constants/icons';
import type {School} from '../../services/schools';
import type {FieldProps} from '../fields/FieldFrame';
import type {SelectProps} from '../sheets/OptionSheet';
import {SelectField} from '../fields/SelectField';
import {listClubOptions, listSchoolOptions} from './studentOptions';

type StudentSelectProps<Value> = Partial<FieldProps> &
  Omit<SelectProps<Value>, 'options'>;

export function SchoolSelectField({
  schools,
  ...fieldProps
}: StudentSelectProps<string> & {schools: readonly School[] | undefined}) {
  const {t} = useTranslation();
  return (
    <SelectField
      label={t('students.fields.school')}
      placeholder={t('students.fields.schoolPlaceholder')}
      icon={Buildings}
      options={listSchoolOptions(schools)}
      {...fieldProps}
    />
  );
}

export function ClubSelectField(fieldProps: StudentSelectProps<number>) {
  const {t} = useTranslation();
  return (
    <SelectField
      label={t('students.fields.club')}
      placeholder={t('students.fields.clubPlaceholder')}
      icon={fieldProps.value ? getClub(fieldProps.value).icon : People}
      options={listClubOptions()}
      {...fieldProps}
    />
  );
}
