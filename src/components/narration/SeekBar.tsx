import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../assets/theme/tokens';
import {convertToSeconds, SKIP_SECONDS} from '../../domain/narration/timeline';
import {createThemedStyles} from '../../hooks/useTheme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  narrationSeeked,
  narrationSkipped,
  selectNarration,
} from '../../redux/slices/narrationSlice';
import {AppText} from '../common/AppText';

const THUMB_SIZE = 14;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const TIME_PROPS = {
  variant: 'secondary',
  color: 'textSecondary',
  isTabular: true,
  maxFontSizeMultiplier: 1.4,
} as const;

function formatClockTime(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Shows the progress. A tap or a drag moves it, and speech restarts once the finger lifts. */
export function SeekBar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {content, offset, rate} = useAppSelector(selectNarration);
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const textLength = content?.timeline.text.length ?? 0;

  const gesture = useMemo(() => {
    const toFraction = (x: number): number => Math.max(0, Math.min(1, x / width));
    return Gesture.Pan()
      .withTestId('seek')
      .runOnJS(true)
      .enabled(textLength > 0)
      .minDistance(0)
      .onBegin(({x}) => setDragFraction(toFraction(x)))
      .onUpdate(({x}) => setDragFraction(toFraction(x)))
      .onFinalize(({x}) => {
        dispatch(narrationSeeked(toFraction(x) * textLength));
        setDragFraction(null);
      });
  }, [dispatch, textLength, width]);

  const fraction = dragFraction ?? offset / Math.max(textLength, 1);
  const durationSeconds = content ? convertToSeconds(content.timeline, textLength, rate) : 0;
  const elapsed = formatClockTime(fraction * durationSeconds);
  const duration = formatClockTime(durationSeconds);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('narration.position')}
        aria-valuetext={t('narration.positionValue', {elapsed, duration})}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          dispatch(narrationSkipped(actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}>
        <View style={styles.track}>
          <View style={[styles.progress, {width: `${100 * fraction}%`}]} />
          <View style={styles.thumb} />
        </View>
        <View style={styles.times}>
          <AppText {...TIME_PROPS}>{elapsed}</AppText>
          <AppText {...TIME_PROPS}>{duration}</AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {minHeight: MIN_TOUCH_SIZE, gap: spacing.sm, paddingTop: spacing.md},
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progress: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
}));
