import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Tag} from '../../../components/Tag';
import {useDependencies} from '../../../hooks/useDependencies';

const TIME_PATTERN = 'HH:mm';

/** Each time is written as `HH:mm`. */
type ReminderTimeButtonProps = {time: string; onChange: (time: string) => void};

export function ReminderTimeButton({time, onChange}: ReminderTimeButtonProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('reminders.timeLabel', {time})}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center active:opacity-60">
        <Tag label={time} />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={t('reminders.time')}
          value={parse(time, TIME_PATTERN, new Date())}
          onConfirm={date => {
            setIsOpen(false);
            onChange(format(date, TIME_PATTERN));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
