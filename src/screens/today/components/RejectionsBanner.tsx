import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/base/Banner';
import {Button} from '../../../components/base/Button';
import {LogEntryRow} from '../../../components/activities/LogEntryRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {formatDate} from '../../../i18n/dates';
import {
  selectActivityTypes,
  useStudentStore,
} from '../../../store/studentStore';
import {dismissRejections} from '../logActions';

/** Announces voided and rejected logs, which may belong to a date that the checklist no longer shows. */
export function RejectionsBanner() {
  const {t} = useTranslation();
  const logs = useStudentStore(
    useShallow(state => state.logs.filter(log => log.hasUnreadRejection)),
  );
  const activityTypes = useStudentStore(selectActivityTypes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (logs.length === 0) {
    return null;
  }
  const title = t('today.unreadRejections.title', {count: logs.length});

  function closeSheet() {
    setIsSheetOpen(false);
    dismissRejections();
  }

  return (
    <>
      <Banner
        tone="error"
        message={title}
        action={{
          label: t('today.unreadRejections.open'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {logs.map(log => (
            <View key={log.id}>
              <AppText variant="captionStrong" color="muted">
                {formatDate(log.activityDate, 'weekdayDayMonth')}
              </AppText>
              <LogEntryRow
                log={log}
                typeLabel={
                  activityTypes.find(({code}) => code === log.typeCode)
                    ?.label ?? log.typeCode
                }
              />
            </View>
          ))}
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
