import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {radii, spacing} from '../../assets/theme/tokens';
import {useServices} from '../../context/ServicesContext';
import {createThemedStyles, useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
/** A flick counts as the distance that its velocity covers in this time. */
const FLICK_PROJECTION_S = 0.05;
const TRANSITION = {duration: 180};

interface SwipeToDeleteProps {
  testID: string;
  /** The row slides back if it is still mounted when this resolves. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

/** Deletes its row on a swipe to the left. The row offers screen readers an action instead. */
export function SwipeToDelete({testID, onDelete, children}: SwipeToDeleteProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {haptics} = useServices();
  const styles = useStyles();
  const {width} = useSafeAreaFrame();
  const offsetX = useSharedValue(0);

  async function deleteRow(): Promise<void> {
    await onDelete();
    offsetX.set(withTiming(0, TRANSITION));
  }

  const playTick = (): void => haptics.playFeedback('tick');
  useAnimatedReaction(
    () => offsetX.get() < -DELETE_DISTANCE,
    (isArmed, wasArmed) => {
      if (isArmed && !wasArmed) {
        scheduleOnRN(playTick);
      }
    },
  );

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const shouldDelete =
        isCompleted && translationX + velocityX * FLICK_PROJECTION_S < -DELETE_DISTANCE;
      offsetX.set(
        withTiming(shouldDelete ? -width : 0, TRANSITION, isFinished => {
          if (shouldDelete && isFinished) {
            scheduleOnRN(deleteRow);
          }
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));
  const actionStyle = useAnimatedStyle(() => ({opacity: offsetX.get() < 0 ? 1 : 0}));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.action, actionStyle]}>
          <Trash size={20} color={colors.danger} />
          <AppText variant="label" color="danger">
            {t('history.delete')}
          </AppText>
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  action: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colors.dangerSoft,
  },
}));
