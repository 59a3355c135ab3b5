import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {ListRow} from '../../../components/lists/ListRow';
import {Tag} from '../../../components/base/Tag';
import {Clock} from '../../../constants/icons';
import {useDependencies} from '../../../hooks/useDependencies';

const TIME_PATTERN = 'HH:mm';

/** Each time is written as `HH:mm`. */
type ReminderTimeButtonProps = {
  time: string;
  onChange: (time: string) => void;
  variant: 'tag' | 'row';
};

export function ReminderTimeButton({
  time,
  onChange,
  variant,
}: ReminderTimeButtonProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {variant === 'row' ? (
        <ListRow
          icon={Clock}
          title={t('reminders.time')}
          value={time}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={t('reminders.timeLabel', {time})}
          onPress={() => setIsOpen(true)}
          className="min-h-11 justify-center active:opacity-60">
          <Tag label={time} />
        </Pressable>
      )}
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
