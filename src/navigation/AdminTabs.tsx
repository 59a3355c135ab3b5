import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AssessmentsScreen} from '../screens/assessments/AssessmentsScreen';
import {ProgressScreen} from '../screens/progress/ProgressScreen';
import {StudentsScreen} from '../screens/students/StudentsScreen';
import {renderFloatingTabBar} from './FloatingTabBar';
import type {AdminTabParams} from '../types/navigation';

const Tabs = createBottomTabNavigator<AdminTabParams>();

export function AdminTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderFloatingTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Students" component={StudentsScreen} />
      <Tabs.Screen name="Assessments" component={AssessmentsScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
    </Tabs.Navigator>
  );
}
