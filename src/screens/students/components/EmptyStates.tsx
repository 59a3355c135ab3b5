import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {Add, Import, Profile2User} from '../../../constants/icons';

export function NoStudentsState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('students.empty.title')}
      message={t('students.empty.message')}>
      <Button
        icon={Add}
        label={t('students.add')}
        onPress={() => navigation.navigate('StudentForm')}
      />
      <Button
        variant="surface"
        icon={Import}
        label={t('students.import')}
        onPress={() => navigation.navigate('RosterImport')}
      />
    </EmptyState>
  );
}

export function NoMatchesState({onShowAll}: {onShowAll: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      isCompact
      badge={Profile2User}
      title={t('students.noMatches.title')}
      message={t('students.noMatches.message')}>
      <Button
        variant="surface"
        label={t('students.noMatches.action')}
        onPress={onShowAll}
      />
    </EmptyState>
  );
}
