import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '../../../components/fields/FormTextField';
import {SelectField} from '../../../components/fields/SelectField';
import {Calculator, CloudSunny, Location} from '../../../constants/icons';
import {
  ASR_RULES,
  CALCULATION_METHODS,
  type PrayerSettings,
} from '../../../domain/prayerTimes';
import {
  EXAMPLE_COORDINATES,
  type PrayerSettingsFormValues,
} from '../../../validation/prayerSettings';

type CalculationFieldsProps = {
  control: Control<PrayerSettingsFormValues, unknown, PrayerSettings>;
};

export function CalculationFields({control}: CalculationFieldsProps) {
  const {t} = useTranslation();
  const method = useController({control, name: 'method'}).field;
  const asrRule = useController({control, name: 'asrRule'}).field;
  return (
    <View className="mb-2 gap-3">
      <FormTextField
        control={control}
        name="coordinates"
        icon={Location}
        label={t('prayerTimes.coordinates')}
        hint={t('prayerTimes.coordinatesHint')}
        placeholder={t('prayerTimes.coordinatesPlaceholder', {
          example: EXAMPLE_COORDINATES,
        })}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={100}
      />
      <SelectField
        icon={Calculator}
        label={t('prayerTimes.method')}
        hint={t(`prayerTimes.methods.${method.value}.description`)}
        options={CALCULATION_METHODS.map(value => ({
          value,
          label: t(`prayerTimes.methods.${value}.name`),
          description: t(`prayerTimes.methods.${value}.description`),
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      <SelectField
        icon={CloudSunny}
        label={t('prayerTimes.asrRule')}
        hint={t(`prayerTimes.asrRules.${asrRule.value}.description`)}
        options={ASR_RULES.map(value => ({
          value,
          label: t(`prayerTimes.asrRules.${value}.name`),
          description: t(`prayerTimes.asrRules.${value}.description`),
        }))}
        value={asrRule.value}
        onChange={asrRule.onChange}
      />
    </View>
  );
}
