import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {CardList} from '../../components/lists/CardList';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {SearchField} from '../../components/fields/SearchField';
import {StudentRow} from '../../components/admin/StudentRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useSchools} from '../../hooks/useSchools';
import {useStudentList} from '../../hooks/useStudents';
import {getClubName} from '../../i18n/clubs';
import {NoMatchesState, NoStudentsState} from './components/EmptyStates';
import {
  hasFilter,
  NO_FILTERS,
  StudentFilterRow,
} from './components/StudentFilterRow';
import {StudentsHeader} from './components/StudentsHeader';

export function StudentsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useDebouncedValue(searchText.trim());
  const students = useStudentList({...filters, search});
  const schools = useSchools();
  const isFiltered =
    search !== '' || hasFilter(filters) || students.isPlaceholderData;
  const hasNoStudents = !isFiltered && students.data?.length === 0;

  function showAllStudents() {
    setSearchText('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <StudentsHeader schools={schools.data} hasNoStudents={hasNoStudents}>
        {!hasNoStudents && (
          <SearchField
            placeholder={t('students.search')}
            value={searchText}
            onChange={setSearchText}
          />
        )}
      </StudentsHeader>
      <CardList
        // Each search gets a new list, which starts at its first row.
        key={search}
        items={students.data ?? []}
        getKey={student => student.id}
        renderRow={student => (
          <View
            className={
              students.isPlaceholderData ? 'opacity-50' : 'opacity-100'
            }>
            <StudentRow
              student={student}
              details={[student.className, getClubName(student.clubId)]}
              onPress={() =>
                navigation.navigate('StudentForm', {studentId: student.id})
              }
            />
          </View>
        )}
        header={
          <>
            <CachedDataBanner query={students} />
            {!hasNoStudents && (
              <StudentFilterRow
                schools={schools.data}
                filters={filters}
                onChange={setFilters}
              />
            )}
          </>
        }
        placeholder={
          <QueryContent query={students}>
            {() =>
              hasNoStudents ? (
                <NoStudentsState />
              ) : (
                <NoMatchesState onShowAll={showAllStudents} />
              )
            }
          </QueryContent>
        }
        pagedQuery={students}
        onRefresh={() => Promise.all([students.refetch(), schools.refetch()])}
      />
    </Screen>
  );
}
