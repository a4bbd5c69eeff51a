import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {palette, radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import type {Target} from '../../domain/identification/target';
import type {VerticalRange} from '../../domain/labels/labelRows';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDistanceFormatter} from '../../hooks/useDistanceFormatter';
import {MIN_REGULAR_SCREEN_HEIGHT} from '../../hooks/useIsShortScreen';
import {useViewport} from '../../hooks/useViewport';
import {CategoryBadge} from '../common/CategoryBadge';
import {Touchable} from '../common/Touchable';
import {CameraPill} from './CameraPill';

const SIZE = 88;
const HINT_HEIGHT = 52;
const TRANSITION = {duration: 160};

/** Returns the heights that the reticle and its hint take, which labels avoid. A short screen has no hint. */
export function getReticleRange(screenHeight: number): VerticalRange {
  const hintHeight = screenHeight >= MIN_REGULAR_SCREEN_HEIGHT ? HINT_HEIGHT + spacing.xs : 0;
  return {
    top: (screenHeight - SIZE) / 2 - spacing.xs,
    bottom: (screenHeight + SIZE) / 2 + spacing.xs + hintHeight,
  };
}

interface ReticleProps {
  aimedTarget: Target | null;
  /** Replaces the hint with the name of `aimedTarget`. */
  showsName: boolean;
  /** Shows until there is a candidate. */
  missMessage: string | null;
  onPress(): void;
}

export function Reticle({
  aimedTarget,
  showsName,
  missMessage,
  onPress,
}: ReticleProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const {height} = useViewport();
  const hasCandidate = aimedTarget !== null;
  const haloStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hasCandidate ? 1 : 0, TRANSITION),
    transform: [{scale: withTiming(hasCandidate ? 1 : 0.85, TRANSITION)}],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(hasCandidate ? 1 : 0.85, TRANSITION)}],
  }));
  useAnnouncement(aimedTarget?.place.name ?? null);

  return (
    <View style={[styles.container, {top: (height - SIZE) / 2}]}>
      <Touchable
        accessibilityLabel={t('camera.identify')}
        accessibilityHint={t('camera.identifyHint')}
        aria-valuetext={
          aimedTarget
            ? t('camera.placeSummary', {
                name: aimedTarget.place.name,
                distance: formatDistance(aimedTarget.distanceM),
              })
            : undefined
        }
        onPress={onPress}
        style={styles.button}>
        <View style={styles.target}>
          <Animated.View style={[styles.ring, ringStyle]}>
            <View style={styles.dot} />
          </Animated.View>
          <Animated.View style={[styles.halo, haloStyle]} />
        </View>
        {hasCandidate &&
          height >= MIN_REGULAR_SCREEN_HEIGHT &&
          (showsName ? (
            <CameraPill
              tone="teal"
              text={aimedTarget.place.name}
              leading={<CategoryBadge place={aimedTarget.place} size={22} />}
            />
          ) : (
            <CameraPill text={t('camera.tapToIdentify')} />
          ))}
      </Touchable>
      {!hasCandidate && missMessage !== null && (
        <CameraPill tone="white" maxLineCount={4} text={missMessage} />
      )}
    </View>
  );
}

/** Sets the white shapes off against a pale sky. */
const OUTLINE_SHADOW = '0 0 4px rgba(7, 25, 82, 0.6)';

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  button: {alignItems: 'center', gap: spacing.sm},
  target: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    borderWidth: 5,
    borderColor: palette.mint,
    backgroundColor: palette.translucentWhite,
  },
  ring: {
    width: SIZE - 10,
    height: SIZE - 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.white,
    boxShadow: `${OUTLINE_SHADOW}, inset ${OUTLINE_SHADOW}`,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: OUTLINE_SHADOW,
  },
});
