import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fontFamilies, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {NARRATION_RATES, SKIP_SECONDS} from '../../domain/narration/timeline';
import {useTheme} from '../../hooks/useTheme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  narrationRateChanged,
  narrationSkipped,
  selectNarration,
} from '../../redux/slices/narrationSlice';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Touchable} from '../common/Touchable';
import {PlayButton} from './PlayButton';
import {SeekBar} from './SeekBar';

function SkipButton({isForward}: {isForward: boolean}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const ArrowIcon = isForward ? RotateCw : RotateCcw;
  return (
    <Touchable
      accessibilityLabel={t(isForward ? 'narration.skipForward' : 'narration.skipBack')}
      onPress={() => dispatch(narrationSkipped(isForward ? SKIP_SECONDS : -SKIP_SECONDS))}
      style={styles.skipButton}>
      <ArrowIcon size={44} strokeWidth={1.5} color={colors.primary} />
      <AppText variant="caption" color="primary" allowFontScaling={false} style={styles.skipLabel}>
        {SKIP_SECONDS}
      </AppText>
    </Touchable>
  );
}

function RateChips(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentRate = useAppSelector(state => selectNarration(state).rate);
  return (
    <View style={styles.rates}>
      {NARRATION_RATES.map(rate => (
        <Chip
          key={rate}
          label={t('narration.rate', {rate})}
          accessibilityLabel={t('narration.rateLabel', {rate})}
          isSelected={rate === currentRate}
          maxFontScale={1.4}
          onPress={() => dispatch(narrationRateChanged(rate))}
          style={styles.rate}
        />
      ))}
    </View>
  );
}

interface PlayerControlsProps {
  isCompact: boolean;
  /** Leaves out the position and the speed, since the user reads the text instead. */
  hasFailed: boolean;
}

export function PlayerControls({isCompact, hasFailed}: PlayerControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, {paddingBottom: insets.bottom + spacing.md}]}>
      {!hasFailed && <SeekBar />}
      <View style={[styles.transport, !isCompact && styles.spaciousTransport]}>
        <SkipButton isForward={false} />
        <PlayButton size={isCompact ? 60 : 84} />
        <SkipButton isForward />
      </View>
      {!hasFailed && <RateChips />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SCREEN_MARGIN},
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginBottom: spacing.md,
  },
  spaciousTransport: {gap: spacing.xxxl, marginBottom: spacing.xl},
  skipButton: {width: 52, height: 52, alignItems: 'center', justifyContent: 'center'},
  skipLabel: {position: 'absolute', fontFamily: fontFamilies.bold},
  rates: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
  rate: {flex: 1, maxWidth: 68, paddingHorizontal: 0},
});
