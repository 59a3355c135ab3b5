import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import type {ImportReport} from '../../../services/roster';
import {ImportCounts} from './ImportCounts';

type DoneStepProps = {report: ImportReport; onRestart: () => void};

export function DoneStep({report, onRestart}: DoneStepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        title={t('roster.doneTitle')}
        message={t('roster.doneMessage')}>
        <ImportCounts report={report} />
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <Button
          variant="surface"
          label={t('roster.chooseAnother')}
          onPress={onRestart}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
