import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useReminders} from '../hooks/useReminders';
import {useStudentSync} from '../hooks/useStudentSync';
import {LeaderboardScreen} from '../screens/leaderboard/LeaderboardScreen';
import {MarketScreen} from '../screens/market/MarketScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {renderFloatingTabBar} from './FloatingTabBar';
import type {StudentTabParams} from '../types/navigation';

const Tabs = createBottomTabNavigator<StudentTabParams>();

export function StudentTabs() {
  useStudentSync();
  useReminders();
  return (
    <Tabs.Navigator
      tabBar={renderFloatingTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Market" component={MarketScreen} />
      <Tabs.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
