import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Leaves the screen after the render that lifts its UnsavedChangesGuard. */
export function useGoBackWhen(isDone: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);
}
