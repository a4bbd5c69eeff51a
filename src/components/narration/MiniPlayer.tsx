import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing} from '../../assets/theme/tokens';
import {createThemedStyles} from '../../hooks/useTheme';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {narrationClosed, selectNarration} from '../../redux/slices/narrationSlice';
import {AppText} from '../common/AppText';
import {CategoryBadge} from '../common/CategoryBadge';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {PlayButton} from './PlayButton';

/** The bar takes its height from every screen above it. */
const TEXT_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: 1.3};

export function MiniPlayer(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {status, place, content, offset} = useAppSelector(selectNarration);
  if (!place || status === 'idle' || status === 'finished') {
    return null;
  }

  const percent = content ? (100 * offset) / content.timeline.text.length : 0;
  return (
    <View style={[styles.player, {paddingBottom: insets.bottom}]}>
      <View style={styles.track}>
        <View style={[styles.progress, {width: `${percent}%`}]} />
      </View>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={t('narration.open', {name: place.name})}
          onPress={() => navigation.navigate('Narration', {place, keepsPlayback: true})}
          style={styles.summary}>
          <CategoryBadge place={place} size={40} />
          <View style={styles.text}>
            <AppText variant="label" {...TEXT_PROPS}>
              {place.name}
            </AppText>
            <AppText variant="secondary" color="textSecondary" {...TEXT_PROPS}>
              {t(`narration.status.${status}`)}
            </AppText>
          </View>
        </Touchable>
        <PlayButton size={MIN_TOUCH_SIZE} />
        <IconButton
          icon={X}
          accessibilityLabel={t('narration.close')}
          onPress={() => dispatch(narrationClosed())}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  player: {backgroundColor: colors.surface},
  track: {height: 3, backgroundColor: colors.border},
  progress: {height: '100%', backgroundColor: colors.accent},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
}));
