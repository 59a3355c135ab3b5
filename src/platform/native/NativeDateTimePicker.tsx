import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Button} from '../../components/base/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {useTheme} from '../../hooks/useTheme';
import type {DateTimePicker, DateTimePickerProps} from '../DateTimePicker';

function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The library's component reopens the dialog, and resets its selection, on every render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const {t, i18n} = useTranslation();
  const {scheme} = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
      <View className="items-center">
        <SystemPicker
          {...pickerProps}
          display="spinner"
          locale={i18n.language}
          themeVariant={scheme}
          value={draftValue}
          onValueChange={(_, date) => setDraftValue(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
