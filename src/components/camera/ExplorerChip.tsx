import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {palette} from '../../assets/theme/tokens';
import {FREE_LABEL_COUNT} from '../../domain/labels/selectLabels';
import {useAppSelector} from '../../redux/hooks';
import {selectIsExplorer} from '../../redux/slices/entitlementSlice';
import {CameraPill} from './CameraPill';

const MAX_EXACT_TOTAL = 99;

/** Tells a free user how many of the `placeCount` places in range have no label. */
export function ExplorerChip({placeCount}: {placeCount: number}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isExplorer = useAppSelector(selectIsExplorer);
  const total = placeCount - FREE_LABEL_COUNT;
  if (isExplorer || total <= 0) {
    return null;
  }
  return (
    <CameraPill
      text={
        total > MAX_EXACT_TOTAL
          ? t('camera.manyMoreLabels', {total: MAX_EXACT_TOTAL})
          : t('camera.moreLabels', {total})
      }
      leading={<Lock size={14} color={palette.mint} />}
      onPress={() => navigation.navigate('Unlock', {})}
    />
  );
}
