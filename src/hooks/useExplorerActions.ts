import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {Place} from '../models/place';
import type {ExplorerIntent} from '../navigation/routes';
import {useAppSelector} from '../redux/hooks';
import {selectIsExplorer} from '../redux/slices/entitlementSlice';

export interface ExplorerActions {
  isLocked: boolean;
  openGuidance(place: Place): void;
  openNarration(place: Place): void;
}

/** For a free user each action opens the Unlock screen, which continues it after a purchase. */
export function useExplorerActions(): ExplorerActions {
  const navigation = useNavigation();
  const isExplorer = useAppSelector(selectIsExplorer);

  return useMemo(() => {
    function openIntent(intent: ExplorerIntent): void {
      if (isExplorer) {
        navigation.navigate(intent.screen, {place: intent.place});
      } else {
        navigation.navigate('Unlock', {intent});
      }
    }
    return {
      isLocked: !isExplorer,
      openGuidance: place => openIntent({screen: 'Guidance', place}),
      openNarration: place => openIntent({screen: 'Narration', place}),
    };
  }, [isExplorer, navigation]);
}
