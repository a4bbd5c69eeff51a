import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii} from '../../assets/theme/tokens';
import {useTheme} from '../../hooks/useTheme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  narrationPaused,
  narrationPlayed,
  selectNarrationStatus,
} from '../../redux/slices/narrationSlice';
import {Touchable} from '../common/Touchable';

export function PlayButton({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectNarrationStatus);
  const isLoading = status === 'loading' || status === 'idle';
  const iconProps = {size: Math.round(size * 0.4), color: colors.onPrimary};

  function describeButton(): {label: string; icon: ReactElement} {
    if (isLoading) {
      return {
        label: t('narration.status.loading'),
        icon: <ActivityIndicator color={colors.onPrimary} />,
      };
    }
    if (status === 'finished') {
      return {label: t('narration.replay'), icon: <RotateCcw {...iconProps} strokeWidth={2.5} />};
    }
    return status === 'playing'
      ? {label: t('narration.pause'), icon: <Pause {...iconProps} fill={colors.onPrimary} />}
      : {label: t('narration.play'), icon: <Play {...iconProps} fill={colors.onPrimary} />};
  }

  const {label, icon} = describeButton();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => dispatch(status === 'playing' ? narrationPaused() : narrationPlayed())}
      style={[styles.button, {width: size, height: size, backgroundColor: colors.primary}]}>
      {icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
