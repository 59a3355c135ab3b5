import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CoinDetailScreen} from '../screens/market/CoinDetailScreen';
import {ExchangeHistoryScreen} from '../screens/market/ExchangeHistoryScreen';
import {PasswordScreen} from '../screens/me/PasswordScreen';
import {MyRamadanScreen} from '../screens/myRamadan/MyRamadanScreen';
import type {StudentStackParams} from '../types/navigation';
import {StudentTabs} from './StudentTabs';

const Stack = createNativeStackNavigator<StudentStackParams>();

export function StudentStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="StudentTabs" component={StudentTabs} />
      <Stack.Screen name="CoinDetail" component={CoinDetailScreen} />
      <Stack.Screen name="ExchangeHistory" component={ExchangeHistoryScreen} />
      <Stack.Screen name="MyRamadan" component={MyRamadanScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
    </Stack.Navigator>
  );
}
