import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useScoreOutbox} from '../hooks/useScoreDrafts';
import {AssessmentFormScreen} from '../screens/assessments/AssessmentFormScreen';
import {ScoreGridScreen} from '../screens/assessments/ScoreGridScreen';
import {PasswordScreen} from '../screens/me/PasswordScreen';
import {SchoolPrayerTimesScreen} from '../screens/prayerTimes/SchoolPrayerTimesScreen';
import {StudentDashboardScreen} from '../screens/progress/StudentDashboardScreen';
import {StudentEntriesScreen} from '../screens/progress/StudentEntriesScreen';
import {RosterImportScreen} from '../screens/roster/RosterImportScreen';
import {SeasonsScreen} from '../screens/seasons/SeasonsScreen';
import {ActivityTypesScreen} from '../screens/settings/ActivityTypesScreen';
import {RamadanDatesScreen} from '../screens/settings/RamadanDatesScreen';
import {SchoolsScreen} from '../screens/settings/SchoolsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TimeZoneScreen} from '../screens/settings/TimeZoneScreen';
import {StudentFormScreen} from '../screens/students/StudentFormScreen';
import type {AdminStackParams} from '../types/navigation';
import {AdminTabs} from './AdminTabs';

const Stack = createNativeStackNavigator<AdminStackParams>();

export function AdminStack() {
  useScoreOutbox();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="AdminTabs" component={AdminTabs} />
      <Stack.Screen name="StudentForm" component={StudentFormScreen} />
      <Stack.Screen
        name="StudentDashboard"
        component={StudentDashboardScreen}
      />
      <Stack.Screen name="StudentEntries" component={StudentEntriesScreen} />
      <Stack.Screen name="RosterImport" component={RosterImportScreen} />
      <Stack.Screen name="AssessmentForm" component={AssessmentFormScreen} />
      <Stack.Screen name="ScoreGrid" component={ScoreGridScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Schools" component={SchoolsScreen} />
      <Stack.Screen
        name="SchoolPrayerTimes"
        component={SchoolPrayerTimesScreen}
      />
      <Stack.Screen name="RamadanDates" component={RamadanDatesScreen} />
      <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
      <Stack.Screen name="ActivityTypes" component={ActivityTypesScreen} />
      <Stack.Screen name="Seasons" component={SeasonsScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
    </Stack.Navigator>
  );
}
