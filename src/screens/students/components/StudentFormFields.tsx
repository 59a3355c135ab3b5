import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '../../../components/fields/FormTextField';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {
  ClubSelectField,
  SchoolSelectField,
} from '../../../components/admin/StudentSelectFields';
import {Toggle} from '../../../components/base/Toggle';
import {emailInputProps} from '../../../constants/emailInputProps';
import {Profile, Sms, Teacher} from '../../../constants/icons';
import {useSchools} from '../../../hooks/useSchools';
import {
  MAX_CLASS_NAME_LENGTH,
  MAX_NAME_LENGTH,
  type StudentFields,
  type StudentFormValues,
} from '../../../validation/student';

export function StudentFormFields({
  form,
}: {
  form: UseFormReturn<StudentFormValues, unknown, StudentFields>;
}) {
  const {t} = useTranslation();
  const schools = useSchools();
  const {control} = form;
  const school = useController({control, name: 'schoolId'});
  const club = useController({control, name: 'clubId'});
  const active = useController({control, name: 'active'});
  return (
    <View className="gap-1.5 pt-1">
      <FormTextField
        control={control}
        name="displayName"
        label={t('students.fields.displayName')}
        icon={Profile}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...emailInputProps}
        control={control}
        name="email"
        label={t('students.fields.email')}
        placeholder={t('students.fields.emailPlaceholder')}
        icon={Sms}
        autoComplete="off"
      />
      <SchoolSelectField
        schools={schools.data}
        value={school.field.value}
        onChange={school.field.onChange}
        error={school.fieldState.error?.message}
      />
      <ClubSelectField
        value={club.field.value}
        onChange={club.field.onChange}
        error={club.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="className"
        label={t('students.fields.classNameOptional')}
        placeholder={t('students.fields.classNamePlaceholder')}
        icon={Teacher}
        maxLength={MAX_CLASS_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <RowGroup>
        <ListRow
          title={t('students.fields.active')}
          subtitle={t(
            active.field.value
              ? 'students.fields.activeHint'
              : 'students.fields.inactiveHint',
          )}
          trailing={
            <Toggle
              label={t('students.fields.active')}
              isOn={active.field.value}
              onChange={active.field.onChange}
            />
          }
        />
      </RowGroup>
    </View>
  );
}
