import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Calendar, Coin} from '../../../constants/icons';
import {selectCountedLogs, useStudentStore} from '../../../store/studentStore';

export function RecordRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const logCount = useStudentStore(state => selectCountedLogs(state).length);
  return (
    <RowGroup>
      <ListRow
        icon={Calendar}
        title={t('myRamadan.title')}
        value={
          logCount > 0
            ? t('myRamadan.activityCount', {count: logCount})
            : undefined
        }
        onPress={() => navigation.navigate('MyRamadan')}
      />
      <ListRow
        icon={Coin}
        title={t('market.history')}
        onPress={() => navigation.navigate('ExchangeHistory')}
      />
    </RowGroup>
  );
}
