import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, palette, radii, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import type {HistoryEntry} from '../../models/history';
import {restoreHistoryEntry} from '../../redux/actions/historyActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {noticeDismissed, selectNotice} from '../../redux/slices/noticeSlice';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const NOTICE_DURATION_MS = 5000;
/** Long enough to reach Undo with a screen reader. */
const UNDO_DURATION_MS = 10_000;
/** Leaves the map credit at the foot of a screen in view. */
const BOTTOM_OFFSET = 28;

/** Shows the current notice over every screen, until it times out. */
export function Snackbar(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(notice.message);
    const durationMs = notice.deletedEntry ? UNDO_DURATION_MS : NOTICE_DURATION_MS;
    const timer = setTimeout(() => dispatch(noticeDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) {
    return null;
  }

  function undoDeletion(entry: HistoryEntry): void {
    dispatch(noticeDismissed());
    dispatch(restoreHistoryEntry(entry));
  }

  const {message, deletedEntry} = notice;
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.position, {bottom: Math.max(insets.bottom, spacing.sm) + BOTTOM_OFFSET}]}>
      <View accessibilityRole="alert" style={styles.snackbar}>
        <AppText variant="secondary" color="textInverse" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {deletedEntry && (
          <Touchable
            accessibilityLabel={t('storage.undo')}
            onPress={() => undoDeletion(deletedEntry)}
            style={styles.action}>
            <AppText variant="label" style={styles.actionLabel}>
              {t('storage.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors, isDark, shadows}) => ({
  position: {position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN},
  snackbar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: isDark ? colors.border : palette.navy,
    boxShadow: shadows.floating,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    marginRight: -spacing.lg,
  },
  actionLabel: {color: palette.mint},
}));
