import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Leaves the calling screen once `isEnded` holds and it is on top, as after Stop on a notification. */
export function useGoBackWhen(isEnded: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isEnded && isFocused) {
      navigation.goBack();
    }
  }, [isEnded, isFocused, navigation]);
}
